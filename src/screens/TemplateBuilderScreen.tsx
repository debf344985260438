import Screen from '../components/Screen';

export default function TemplateBuilderScreen() {
  return <Screen title="TemplateBuilder">{null}</Screen>;
}
