import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import OfflineBanner from '../../src/components/OfflineBanner';
import type { FormLayoutProps } from '../../src/fill/types';
import { SPACING } from '../../src/theme';
import PageLayout from './PageLayout';
import PageQuestionList from './PageQuestionList';

/** Lays out a form on the fill page, which scrolls with the document. */
export default function PageFormLayout({
  header,
  questions,
  footer,
  toolbar,
  isReady,
}: FormLayoutProps) {
  // Only the server-rendered layout mounts before it is ready; each later one starts at the top.
  const [isReplacement] = useState(isReady);
  useLayoutEffect(() => {
    if (isReplacement) {
      scrollTo(0, 0);
    }
  }, [isReplacement]);

  return (
    <PageLayout>
      <OfflineBanner />
      <div inert={!isReady}>
        <View style={styles.header}>{header}</View>
        <PageQuestionList questions={questions} />
        <View style={styles.footer}>{footer}</View>
        <div className="form-toolbar">{toolbar}</div>
      </div>
    </PageLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  footer: { gap: SPACING.md, paddingVertical: SPACING.md },
});
