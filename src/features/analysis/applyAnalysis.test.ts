import { parseAnalysisResult } from '@/services/api/analysisResult';

import { applyAnalysis } from './applyAnalysis';

it.each([
  [false, 20],
  [true, 12],
])('with subtractsFiber %s, gives lentils %d g per 100 g', (subtractsFiber, expected) => {
  const result = parseAnalysisResult({
    items: [{ name: 'Lentils', portionG: 100, carbsPer100G: 20, fiberPer100G: 8 }],
  });

  const meal = applyAnalysis({ items: [] }, result, { subtractsFiber, createId: () => 'id' });

  expect(meal.items).toMatchObject([{ carbsPer100G: expected }]);
});
