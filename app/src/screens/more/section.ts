import type { Section } from '@/navigation/types';
import { MoreScreen } from './MoreScreen';

export const moreSection = { More: { path: 'more', getComponent: () => MoreScreen } } satisfies Section;
