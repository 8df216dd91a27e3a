import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Newspaper from 'lucide-react-native/icons/newspaper';

export const DYNAMIC_CATEGORIES = ['news', 'event', 'qa', 'announcement', 'reminder'] as const;

export const dynamicCategoryStyles = {
  news: { icon: Newspaper, variant: 'neutral' },
  event: { icon: Calendar, variant: 'accent' },
  qa: { icon: CircleQuestionMark, variant: 'info' },
  announcement: { icon: Megaphone, variant: 'danger' },
  reminder: { icon: Bell, variant: 'success' },
} as const;
