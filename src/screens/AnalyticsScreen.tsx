import Screen from '../components/Screen';

export default function AnalyticsScreen() {
  return <Screen title="Analytics">{null}</Screen>;
}
