import fc from 'fast-check';

import { layOutMarkers } from './markerLayout';

const options = { chartWidth: 256, fontScale: 1.2 };

function buildAnchor(x, carbsG = 20, isMuted = false) {
  return { x, carbsG, isMuted };
}

describe('layOutMarkers', () => {
  it('centers distant markers on their anchors', () => {
    const markers = layOutMarkers([buildAnchor(180, 68), buildAnchor(60, 47.6)], options);

    expect(markers).toMatchObject([
      { centerX: 60, label: '48 g' },
      { centerX: 180, label: '68 g' },
    ]);
  });

  it('shows the sum of meals that share a marker', () => {
    const anchors = [100, 101, 104].map((x) => buildAnchor(x));

    expect(layOutMarkers(anchors, options).map((marker) => marker.label)).toEqual(['40 g', '20 g']);
  });

  it('never adds another meal to the highlighted one', () => {
    const anchors = [buildAnchor(99, 10, true), buildAnchor(100, 68), buildAnchor(101, 15, true)];

    expect(layOutMarkers(anchors, options)[1]).toMatchObject({ label: '68 g', isMuted: false });
  });

  it('keeps any markers apart and inside the chart', () => {
    const anchorLists = fc.array(
      fc.tuple(fc.nat(220), fc.nat(1000)).map(([x, carbsG]) => buildAnchor(x, carbsG)),
      { maxLength: 30, size: 'max' },
    );

    fc.assert(
      fc.property(anchorLists, (anchors) => {
        const edges = layOutMarkers(anchors, options).flatMap(({ centerX, width }) => [
          centerX - width / 2,
          centerX + width / 2,
        ]);
        const boundedEdges = [-0.01, ...edges, options.chartWidth + 0.01];
        expect(boundedEdges).toEqual([...boundedEdges].sort((first, second) => first - second));
      }),
      { seed: 1 },
    );
  });
});
