import type { Section } from '@/navigation/types';
import { NotFoundScreen } from './NotFoundScreen';

declare module '@/navigation/types' {
  interface ScreenParams {
    NotFound: undefined;
  }
}

export const notFoundSection = {
  NotFound: { path: '*', getComponent: () => NotFoundScreen },
} satisfies Section;
