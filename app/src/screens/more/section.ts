import type { Section } from '@/navigation/types';
import { MoreScreen } from './MoreScreen';

export const moreSection = { More: { path: 'more', component: MoreScreen } } satisfies Section;
