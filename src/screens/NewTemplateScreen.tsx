import Screen from '../components/Screen';

export default function NewTemplateScreen() {
  return <Screen title="NewTemplate">{null}</Screen>;
}
