import { useEffect, useState, type ComponentType } from 'react';
import Banner from '../components/Banner';
import Button from '../components/Button';
import { LOAD_FAILURE_MESSAGE } from './captureMessages';

/** Like `React.lazy`, except that a failed download shows a message in place and can be retried. */
export function createLazyComponent<Props extends object>(
  importModule: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> {
  let cachedModule: { default: ComponentType<Props> } | undefined;
  const loadModule = async () => (cachedModule = await importModule());

  return function LazyComponent(props: Props) {
    const [loadedModule, setLoadedModule] = useState(cachedModule);
    const [hasFailed, setHasFailed] = useState(false);
    useEffect(() => {
      if (!loadedModule && !hasFailed) {
        loadModule().then(setLoadedModule, () => setHasFailed(true));
      }
    }, [loadedModule, hasFailed]);

    if (hasFailed) {
      return (
        <Banner tone="error" message={LOAD_FAILURE_MESSAGE}>
          <Button
            variant="destructiveText"
            label="Retry"
            onPress={() => setHasFailed(false)}
          />
        </Banner>
      );
    }
    return loadedModule && <loadedModule.default {...props} />;
  };
}
