import { useGetTemplateQuery } from '../api/templates';
import AppText from '../components/AppText';
import Card from '../components/Card';
import LinkActions from '../components/LinkActions';
import QueryBoundary from '../components/QueryBoundary';
import Screen from '../components/Screen';
import type { ScreenProps } from '../navigation/types';
import LinkStatusCard from '../templates/LinkStatusCard';
import QrCodeCard from '../templates/QrCodeCard';

export default function ShareScreen({ route }: ScreenProps<'Share'>) {
  const query = useGetTemplateQuery(route.params.templateId);

  return (
    <Screen title="Share" subject={query.data?.title}>
      <QueryBoundary query={query}>
        {template => {
          const { title, shareUrl, status } = template;
          return (
            <>
              <AppText variant="emptyTitle" headingLevel={2}>
                {title}
              </AppText>
              {status === 'published' && shareUrl && (
                <>
                  <Card>
                    <LinkActions url={shareUrl} title={title} />
                  </Card>
                  <QrCodeCard url={shareUrl} title={title} />
                </>
              )}
              <LinkStatusCard template={template} />
            </>
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}
