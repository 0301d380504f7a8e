export { kit } from './kit';
export { navigation } from './navigation';
export { settings } from './settings';
export { signIn } from './sign-in';
