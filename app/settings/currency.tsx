export { CurrencyScreen as default } from '@/screens/settings/CurrencyScreen';
