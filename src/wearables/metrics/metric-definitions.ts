import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import Activity from 'lucide-react-native/icons/activity';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';

import type { Metric } from '@/api/schema';
import { strings } from '@/i18n';
import { parseDate } from '@/i18n/dates';
import type { IconComponent } from '@/ui/icon';
import type { Tone } from '@/ui/tokens';

const text = strings.wearables.metric;

interface MetricDefinition {
  icon: IconComponent;
  tone: Tone;
  /** Amounts are bars from zero; levels and times are lines. */
  chartType: 'bar' | 'line';
  /** The value keeps growing until its day ends. */
  isCumulative: boolean;
  /** Values are divided by this for plotting, so that axis ticks fall on whole hours. */
  axisDivisor: number;
  formatAxisLabel: (plottedValue: number) => string;
  extremeLabels: { min: string; max: string };
}

function formatClockLabel(hoursAfterNoon: number): string {
  return format(new Date(2000, 0, 1, 12, Math.round(hoursAfterNoon * 60)), 'h:mm aaa');
}

function formatCountLabel(count: number): string {
  return count >= 1000 ? text.thousandTick(count / 1000) : String(count);
}

const defaults = {
  isCumulative: false,
  axisDivisor: 1,
  formatAxisLabel: formatCountLabel,
  extremeLabels: text.extremes,
};

export const METRIC_DEFINITIONS: Record<Metric, MetricDefinition> = {
  sleep_minutes: {
    ...defaults,
    icon: Moon,
    tone: 'pattern',
    chartType: 'bar',
    axisDivisor: 60,
    formatAxisLabel: text.hourTick,
    extremeLabels: text.durationExtremes,
  },
  sleep_onset_time: {
    ...defaults,
    icon: BedDouble,
    tone: 'pattern',
    chartType: 'line',
    axisDivisor: 60,
    formatAxisLabel: formatClockLabel,
    extremeLabels: text.timeExtremes,
  },
  resting_hr: { ...defaults, icon: Heart, tone: 'info', chartType: 'line' },
  steps: { ...defaults, icon: Footprints, tone: 'accent', chartType: 'bar', isCumulative: true },
  active_minutes: {
    ...defaults,
    icon: Flame,
    tone: 'accent',
    chartType: 'bar',
    isCumulative: true,
  },
  hrv_ms: { ...defaults, icon: Activity, tone: 'info', chartType: 'line' },
};

/** In display order. */
export const METRICS = Object.keys(METRIC_DEFINITIONS) as Metric[];

export function isPartialTotal(metric: Metric, date: string): boolean {
  return METRIC_DEFINITIONS[metric].isCumulative && isToday(parseDate(date));
}
