export { home } from './home';
export { kit } from './kit';
export { merchants } from './merchants';
export { navigation } from './navigation';
export { payments } from './payments';
export { refunds } from './refunds';
export { settings } from './settings';
export { signIn } from './sign-in';
