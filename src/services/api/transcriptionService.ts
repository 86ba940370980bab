import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import type { AppendFormFile } from '../device/captureTypes';
import {
  type ApiSchemas,
  createRequestConfig,
  parseResponseBody,
  type RequestOptions,
} from './apiClient';

export interface TranscriptionService {
  /** Resolves to an empty string when the recording at `uri` holds no speech. */
  transcribeAudio(uri: string, options: RequestOptions): Promise<string>;
}

const responseSchema = z.object({ text: z.string().trim() }) satisfies z.ZodType<
  ApiSchemas['TranscriptionResponse']
>;

export function createTranscriptionService(
  client: AxiosInstance,
  appendFormFile: AppendFormFile,
): TranscriptionService {
  return {
    async transcribeAudio(uri, options) {
      const form = new FormData();
      await appendFormFile(form, 'audio', { uri, name: 'recording.m4a', type: 'audio/mp4' });
      const response = await client.post('/transcribe', form, createRequestConfig(options));
      return parseResponseBody(responseSchema, response.data).text;
    },
  };
}
