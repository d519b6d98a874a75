import ChartLine from 'lucide-react-native/icons/chart-line';
import Eye from 'lucide-react-native/icons/eye';
import Sprout from 'lucide-react-native/icons/sprout';
import Waypoints from 'lucide-react-native/icons/waypoints';

import type { SparkKind } from '@/api/schema';
import type { IconComponent } from '@/ui/icon';
import type { Tone } from '@/ui/tokens';

export const sparkKinds: Record<SparkKind, { icon: IconComponent; tone: Tone }> = {
  strength: { icon: Sprout, tone: 'accent' },
  attention: { icon: Eye, tone: 'warning' },
  trend: { icon: ChartLine, tone: 'info' },
  pattern: { icon: Waypoints, tone: 'pattern' },
};
