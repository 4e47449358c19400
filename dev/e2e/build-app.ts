export { buildWebApp as default } from '@liftbar/stack/browser';
