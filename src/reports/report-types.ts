import Bone from 'lucide-react-native/icons/bone';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Droplet from 'lucide-react-native/icons/droplet';
import FileText from 'lucide-react-native/icons/file-text';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import type { ReportType } from '@/api/schema';
import { strings } from '@/i18n';
import type { IconComponent } from '@/ui/icon';

export const REPORT_TYPES = ['blood', 'screening', 'checkup', 'radiology', 'other'] as const;

export const TYPE_OPTIONS = REPORT_TYPES.map((value) => ({
  value,
  label: strings.reports.types[value],
}));

export const reportTypeIcons: Record<ReportType, IconComponent> = {
  blood: Droplet,
  screening: ClipboardCheck,
  checkup: Stethoscope,
  radiology: Bone,
  other: FileText,
};
