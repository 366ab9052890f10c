export { PhoneApp as Root } from './PhoneApp.jsx';
