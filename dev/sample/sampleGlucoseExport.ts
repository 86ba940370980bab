import { millisecondsInMinute } from 'date-fns/constants';

const INTERVAL_MS = 5 * millisecondsInMinute;

interface ExportLayout {
  header: string;
  /** `time` is an ISO 8601 date and time without a zone. */
  formatRow: (time: string, valueMgDl: number, index: number) => string;
}

export const EXPORT_LAYOUTS = {
  Clarity: {
    header:
      'Index,Timestamp (YYYY-MM-DDThh:mm:ss),Event Type,Event Subtype,Patient Info,Device Info,Source Device ID,Glucose Value (mg/dL),Insulin Value (u),Carb Value (grams),Duration (hh:mm:ss),Glucose Rate of Change (mg/dL/min),Transmitter Time (Long Integer),Transmitter ID',
    formatRow: (time, valueMgDl, index) =>
      `"${index}","${time}","EGV","","","","iOS G7","${valueMgDl}","","","","","${7800 + index * 300}","800000"`,
  },
  LibreView: {
    header:
      'Device,Serial Number,Device Timestamp,Record Type,Historic Glucose mmol/L,Scan Glucose mmol/L,Non-numeric Rapid-Acting Insulin,Rapid-Acting Insulin (units),Non-numeric Food,Carbohydrates (grams),Carbohydrates (servings),Non-numeric Long-Acting Insulin,Long-Acting Insulin (units),Notes,Strip Glucose mmol/L,Ketone mmol/L,Meal Insulin (units),Correction Insulin (units),User Change Insulin (units)',
    formatRow(time, valueMgDl) {
      const dayFirstTime = time.replace(/^(\d+)-(\d+)-(\d+)T(.{5}).*/, '$3-$2-$1 $4');
      return `FreeStyle Libre 3,AAAA000-A0000,${dayFirstTime},0,${(valueMgDl / 18).toFixed(1)},,,,,,,,,,,,,,`;
    },
  },
  Nightscout: {
    header: '',
    formatRow: (time, valueMgDl) =>
      `"${time}.000Z",${Date.parse(`${time}Z`)},${valueMgDl},"Flat","dexcom"`,
  },
} satisfies Record<string, ExportLayout>;

/** Returns the text of an export with a reading every five minutes up to `end`. */
export function buildGlucoseExport(layout: ExportLayout, rowCount: number, end: Date): string {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const slot = Math.floor(end.getTime() / INTERVAL_MS) - rowCount + index;
    const time = new Date(slot * INTERVAL_MS + (slot % 59) * 1000);
    const valueMgDl = Math.round(140 + 60 * Math.sin(slot / 23) + 25 * Math.sin(slot / 7));
    return layout.formatRow(time.toISOString().slice(0, 19), valueMgDl, index);
  });
  return [layout.header, ...rows].join('\r\n');
}
