import Banner from './Banner';
import Button from './Button';

interface ErrorBannerProps {
  error?: { message?: string };
  onRetry: () => unknown;
}

/** Shows the cause of a failed request next to Retry; renders nothing without `error`. */
export default function ErrorBanner({ error, onRetry }: ErrorBannerProps) {
  return error ? (
    <Banner tone="error" message={error.message ?? 'Something went wrong.'}>
      <Button
        variant="destructiveText"
        label="Retry"
        onPress={() => onRetry()}
      />
    </Banner>
  ) : null;
}
