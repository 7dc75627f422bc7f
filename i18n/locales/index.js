export { default as ar } from './ar';
export { default as en } from './en';
