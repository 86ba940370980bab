import { z } from 'zod';

import {
  type Confidence,
  CONFIDENCE_LEVELS,
  foodAlternativeSchema,
  mealItemSchema,
} from '@/domain/meal';

import { type ApiSchemas, parseResponseBody } from './apiClient';

const itemSchema = mealItemSchema.pick({ name: true, portionG: true, carbsPer100G: true }).extend({
  foodId: z.string().nullable().catch(null),
  fiberPer100G: z.number().min(0).nullable().catch(null),
  isPortionAssumed: z.boolean().catch(false),
  statedCarbsG: z.number().nullable().catch(null),
  alternatives: z.array(foodAlternativeSchema).catch([]),
} satisfies Partial<Record<keyof ApiSchemas['AnalysisItem'], z.ZodType>>);

const responseSchema = z.object({
  items: z.array(z.unknown()),
  confidence: z.enum(CONFIDENCE_LEVELS).catch('low'),
  unrecognizedPhrases: z.array(z.string()).default([]),
} satisfies Record<keyof ApiSchemas['AnalysisResponse'], z.ZodType>);

export type AnalyzedItem = z.infer<typeof itemSchema>;

export interface AnalysisResult {
  items: AnalyzedItem[];
  confidence: Confidence;
  unrecognizedPhrases: string[];
  droppedItemCount: number;
}

/** Drops and counts the items that fail the schema. An incomplete result has low confidence. */
export function parseAnalysisResult(body: unknown): AnalysisResult {
  const response = parseResponseBody(responseSchema, body);
  const items = response.items.flatMap((item) => itemSchema.safeParse(item).data ?? []);
  const droppedItemCount = response.items.length - items.length;
  const isComplete = droppedItemCount === 0 && response.unrecognizedPhrases.length === 0;
  return {
    items,
    confidence: isComplete ? response.confidence : 'low',
    unrecognizedPhrases: response.unrecognizedPhrases,
    droppedItemCount,
  };
}
