import { formatGrams, sumValues } from '@/domain/numbers';

/** An upper estimate for the badge font. */
const CHARACTER_WIDTH = 6;
const PADDING = 7;
const GAP = 3;
const MAX_OFFSET = 24;

export interface MarkerAnchor {
  x: number;
  carbsG: number;
  isMuted: boolean;
}

export interface MarkerLayout {
  anchors: MarkerAnchor[];
  label: string;
  isMuted: boolean;
  width: number;
  centerX: number;
}

interface LayoutOptions {
  chartWidth: number;
  fontScale: number;
}

function createMarker(anchors: MarkerAnchor[], fontScale: number): MarkerLayout {
  const label = formatGrams(Math.round(sumValues(anchors.map((anchor) => anchor.carbsG))));
  return {
    anchors,
    label,
    isMuted: anchors.every((anchor) => anchor.isMuted),
    width: label.length * CHARACTER_WIDTH * fontScale + 2 * PADDING,
    centerX: sumValues(anchors.map((anchor) => anchor.x)) / anchors.length,
  };
}

/** Moves each marker right until it clears the chart's left edge and the previous marker. */
function shiftRight(markers: readonly MarkerLayout[]): MarkerLayout[] {
  let minLeft = 0;
  return markers.map((marker) => {
    const centerX = Math.max(marker.centerX, minLeft + marker.width / 2);
    minLeft = centerX + marker.width / 2 + GAP;
    return { ...marker, centerX };
  });
}

function shiftLeft(markers: readonly MarkerLayout[], chartWidth: number): MarkerLayout[] {
  const mirrorMarkers = (source: readonly MarkerLayout[]): MarkerLayout[] =>
    source.map((marker) => ({ ...marker, centerX: chartWidth - marker.centerX })).reverse();
  return mirrorMarkers(shiftRight(mirrorMarkers(markers)));
}

/** Both orders of shifting remove every overlap. Their mean also does, and is symmetric. */
function separateMarkers(markers: readonly MarkerLayout[], chartWidth: number): MarkerLayout[] {
  const leftBiased = shiftRight(shiftLeft(markers, chartWidth));
  return shiftLeft(shiftRight(markers), chartWidth).map((marker, index) => ({
    ...marker,
    centerX: (marker.centerX + (leftBiased[index] ?? marker).centerX) / 2,
  }));
}

/** Returns the index of the first of the two closest neighbors of one style, or -1. */
function findMergeIndex(markers: readonly MarkerLayout[]): number {
  const distances = markers.map((marker, index) => {
    const next = markers[index + 1];
    return next?.isMuted === marker.isMuted ? next.centerX - marker.centerX : Infinity;
  });
  const minDistance = Math.min(...distances);
  return minDistance === Infinity ? -1 : distances.indexOf(minDistance);
}

/**
 * Positions a label for each anchor without overlap. Where labels would not fit, or would be far
 * from their anchors, neighbors share one label that shows their sum.
 */
export function layOutMarkers(
  anchors: readonly MarkerAnchor[],
  { chartWidth, fontScale }: LayoutOptions,
): MarkerLayout[] {
  const markers = [...anchors]
    .sort((first, second) => first.x - second.x)
    .map((anchor) => createMarker([anchor], fontScale));

  while (true) {
    const layout = separateMarkers(markers, chartWidth);
    const fitsChart = sumValues(markers.map((marker) => marker.width + GAP)) <= chartWidth;
    const isNearAnchors = layout.every(
      (marker, index) =>
        Math.abs(marker.centerX - (markers[index] ?? marker).centerX) <= MAX_OFFSET,
    );
    const mergeIndex = findMergeIndex(markers);
    if ((fitsChart && isNearAnchors) || mergeIndex === -1) return layout;

    const mergedAnchors = markers
      .slice(mergeIndex, mergeIndex + 2)
      .flatMap((marker) => marker.anchors);
    markers.splice(mergeIndex, 2, createMarker(mergedAnchors, fontScale));
  }
}
