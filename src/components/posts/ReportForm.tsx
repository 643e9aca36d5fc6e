import { REPORT_REASONS, reportReasonField, type Post, type ReportReason } from '@fantail/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { useCloseScreen } from '../../hooks/common/useCloseScreen';
import { useErrorToast } from '../../hooks/common/useErrorToast';
import { useSetUserBlocked } from '../../hooks/posts/useSetUserBlocked';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FieldError } from '../common/FieldError';
import { FormContent } from '../common/FormContent';
import { RadioCard } from '../common/RadioCard';
import { REPORT_REASON_ICON_NAMES, REPORT_REASON_LABELS } from './postAppearance';
import { PostHeader } from './PostHeader';

const reportFormSchema = object({ reason: reportReasonField });

export function ReportForm({ post }: { post: Post }) {
  const { posts } = useServices();
  const closeScreen = useCloseScreen();
  const { showToast } = useFeedback();
  const showError = useErrorToast();
  const setUserBlocked = useSetUserBlocked();
  const { control, handleSubmit } = useForm({ resolver: yupResolver(reportFormSchema) });
  const { field, fieldState } = useController({ control, name: 'reason' });

  async function sendReport({ reason }: { reason: ReportReason }): Promise<void> {
    await posts.reportPost({ postId: post.id, reason });
    closeScreen();
    showToast({ message: 'Thanks for telling us. You won’t see that post again.' });
  }

  function blockAuthor(): void {
    setUserBlocked({ id: post.userId, displayName: post.authorName }, true);
    closeScreen();
  }

  return (
    <FormContent
      footer={
        <>
          {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
          <Button label="Send report" onPress={() => void handleSubmit(sendReport)().catch(showError)} />
        </>
      }
    >
      <Card>
        <PostHeader post={post} />
        {post.text !== '' && <AppText numberOfLines={2}>{post.text}</AppText>}
      </Card>
      <View role="radiogroup" style={styles.reasons}>
        <AppText role="heading" variant="section">
          What’s wrong with it?
        </AppText>
        {REPORT_REASONS.map((reason) => (
          <RadioCard
            key={reason}
            label={REPORT_REASON_LABELS[reason]}
            iconName={REPORT_REASON_ICON_NAMES[reason]}
            isSelected={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </View>
      <Button label="Block this person instead" variant="plain" iconName="ban" onPress={blockAuthor} />
    </FormContent>
  );
}

const styles = StyleSheet.create({ reasons: { gap: 8 } });
