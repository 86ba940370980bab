// eslint-disable-next-line import/order -- it must load before axios
import { sendNativeRequest } from '../support/fakeNativeNetworking';

import { createAnalysisService } from '@/services/api/analysisService';
import { createApiClient } from '@/services/api/apiClient';
import { createTranscriptionService } from '@/services/api/transcriptionService';
import { appendFormFile } from '@/services/device/appendFormFile';

const client = createApiClient('http://localhost');
client.defaults.adapter = 'xhr';
const options = { token: 'token-1' };

/** There is no content type: native code sets it with the boundary, and Android rejects any other. */
const EXPECTED_HEADERS = { accept: expect.any(String), authorization: 'Bearer token-1' };

it('sends a photo as a file part, and its note as a text part', async () => {
  const { analyzeImage } = createAnalysisService(client, {
    appendFormFile,
    getRegionCode: () => null,
  });
  sendNativeRequest.mockReturnValue({ items: [] });

  await analyzeImage('file:///meal.jpg', 'crème brûlée', options);

  const [request] = sendNativeRequest.mock.lastCall;
  expect(request.url).toBe('http://localhost/analyse/image');
  expect(request.headers).toEqual(EXPECTED_HEADERS);
  expect(request.parts).toMatchObject([
    { fieldName: 'image', uri: 'file:///meal.jpg', name: 'photo.jpg', type: 'image/jpeg' },
    { fieldName: 'note', string: 'crème brûlée' },
  ]);
});

it('sends a recording as a file part', async () => {
  const { transcribeAudio } = createTranscriptionService(client, appendFormFile);
  sendNativeRequest.mockReturnValue({ text: 'toast' });

  await transcribeAudio('file:///meal.m4a', options);

  const [request] = sendNativeRequest.mock.lastCall;
  expect(request.url).toBe('http://localhost/transcribe');
  expect(request.headers).toEqual(EXPECTED_HEADERS);
  expect(request.parts).toMatchObject([
    { fieldName: 'audio', uri: 'file:///meal.m4a', name: 'recording.m4a', type: 'audio/mp4' },
  ]);
});
