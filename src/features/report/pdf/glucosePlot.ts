import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { formatGlucoseValue, type GlucoseSample, type GlucoseUnit } from '@/domain/glucose';
import { TARGET_MAX_MG_DL, TARGET_MIN_MG_DL } from '@/domain/glucoseBands';
import { listSensorSegments } from '@/domain/glucoseGaps';
import { memoize } from '@/utils/memoize';

import { formatMinutes, getMinuteOfDay } from '../localTime';
import { renderLegendItem, renderLineSwatch } from './legend';
import { type Markup, markup } from './markup';
import { CONTENT_WIDTH } from './styles';

const LEFT_X = 28;
const RIGHT_X = CONTENT_WIDTH - 14;
const TIME_AXIS_HEIGHT = 14;
const MIN_AXIS_MAX_MG_DL = 300;
const AXIS_STEP_MG_DL = 50;
const TICK_MINUTES = [0, 3, 6, 9, 12, 15, 18, 21, 24].map((hour) => hour * minutesInHour);

const formatCoordinate = memoize((coordinate: number) => coordinate.toFixed(1));

type PointKind = NonNullable<GlucoseSample['sensorLimitFlag' | 'deviceKind']>;

/** A chart of glucose against the time of day. */
export interface GlucosePlot {
  topY: number;
  bottomY: number;
  axisMaxMgDl: number;
  getX: (minuteOfDay: number) => number;
  getY: (valueMgDl: number) => number;
}

/** Returns the end of an axis that is long enough for `highestMgDl`, so that no value is clipped. */
export function getAxisMaxMgDl(highestMgDl: number): number {
  return Math.max(MIN_AXIS_MAX_MG_DL, Math.ceil(highestMgDl / AXIS_STEP_MG_DL) * AXIS_STEP_MG_DL);
}

export function createGlucosePlot(topY: number, bottomY: number, axisMaxMgDl: number): GlucosePlot {
  return {
    topY,
    bottomY,
    axisMaxMgDl,
    getX: (minuteOfDay) => LEFT_X + ((RIGHT_X - LEFT_X) * minuteOfDay) / minutesInDay,
    getY: (valueMgDl) => bottomY - ((bottomY - topY) * valueMgDl) / axisMaxMgDl,
  };
}

/** Returns a function that wraps chart content in the grid, the axes and the target range. */
export function createFrameRenderer(
  { topY, bottomY, axisMaxMgDl, getX, getY }: GlucosePlot,
  unit: GlucoseUnit,
  extraTicksMgDl: number[] = [],
): (content: Markup) => Markup {
  function renderValueTick(valueMgDl: number, lineClass: string, textClass = ''): Markup {
    const y = getY(valueMgDl);
    return markup`<path class="${lineClass}" d="M${LEFT_X} ${y}H${RIGHT_X}"/>
      <text class="tick ${textClass}" x="${LEFT_X - 5}" y="${y + 3}">${formatGlucoseValue(valueMgDl, unit)}</text>`;
  }

  const timeTicks = TICK_MINUTES.map(
    (minute) => markup`<path class="grid" d="M${getX(minute)} ${topY}V${bottomY}"/>
      <text x="${getX(minute)}" y="${bottomY + 11}">${formatMinutes(minute)}</text>`,
  );
  const background = markup`
    <path class="target-area" d="M${LEFT_X} ${getY(TARGET_MAX_MG_DL)}H${RIGHT_X}V${getY(TARGET_MIN_MG_DL)}H${LEFT_X}Z"/>
    <path class="grid" d="M${LEFT_X} ${bottomY}H${RIGHT_X}"/>
    ${timeTicks}
    ${[...extraTicksMgDl, axisMaxMgDl].map((valueMgDl) => renderValueTick(valueMgDl, 'grid'))}`;
  const foreground = markup`${[TARGET_MIN_MG_DL, TARGET_MAX_MG_DL].map((valueMgDl) =>
    renderValueTick(valueMgDl, 'target-line', 'strong'),
  )}`;

  return (content) =>
    markup`<svg width="${CONTENT_WIDTH}" height="${bottomY + TIME_AXIS_HEIGHT}">${background}${content}${foreground}</svg>`;
}

function getPointKind(sample: GlucoseSample): PointKind {
  return sample.sensorLimitFlag ?? sample.deviceKind;
}

/** A flagged sample is a triangle that points toward its true value. */
function renderPoint(kind: PointKind, x = 0, y = 0): Markup {
  if (kind === 'sensor' || kind === 'meter') {
    return markup`<circle class="${kind}" cx="${x}" cy="${y}" r="2.5"/>`;
  }
  const direction = kind === 'low' ? 1 : -1;
  return markup`<path class="limit-flag" d="M${x - 4} ${y - 3 * direction}h8l-4 ${7 * direction}Z"/>`;
}

/** Draws sensor samples as lines that break at gaps, and isolated, meter and flagged ones as points. */
export function renderSamples(
  { getX, getY }: GlucosePlot,
  samples: readonly GlucoseSample[],
): Markup {
  const formatPoint = ({ takenAt, valueMgDl }: GlucoseSample): string =>
    `${formatCoordinate(getX(getMinuteOfDay(takenAt)))} ${formatCoordinate(getY(valueMgDl))}`;
  const segments = listSensorSegments(samples);
  const tracePath = segments.map((segment) => `M${segment.map(formatPoint).join(' ')}`).join('');

  const points = [
    ...segments.filter((segment) => segment.length === 1).flat(),
    ...samples.filter((sample) => sample.deviceKind === 'meter' || sample.sensorLimitFlag !== null),
  ].map((sample) =>
    renderPoint(getPointKind(sample), getX(getMinuteOfDay(sample.takenAt)), getY(sample.valueMgDl)),
  );
  return markup`<path class="trace" d="${tracePath}"/>${points}`;
}

/** Explains the symbols that `renderSamples` uses for `samples`. */
export function renderSampleLegend(samples: readonly GlucoseSample[]): Markup {
  const symbols = new Set(samples.map(getPointKind));
  return markup`
    ${symbols.has('sensor') && renderLegendItem('Sensor', renderLineSwatch('trace'))}
    ${symbols.has('meter') && renderLegendItem('Meter', renderPoint('meter'))}
    ${symbols.has('low') && renderLegendItem('LOW', renderPoint('low'))}
    ${symbols.has('high') && renderLegendItem('HIGH', renderPoint('high'))}`;
}
