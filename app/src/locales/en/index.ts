export { home } from './home';
export { kit } from './kit';
export { merchants } from './merchants';
export { navigation } from './navigation';
export { settings } from './settings';
export { signIn } from './sign-in';
