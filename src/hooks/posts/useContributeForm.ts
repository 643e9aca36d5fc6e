import type { Place, PostContent, PostKind } from '@fantail/domain';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useServices } from '../../contexts/ServicesContext';
import { isDraftEmpty } from '../../services/posts/postDrafts';
import { useSignInPrompt } from '../auth/useSignInPrompt';
import { useErrorToast } from '../common/useErrorToast';
import type { PostDraft } from './usePostDraft';
import { usePostForm } from './usePostForm';

const EMPTY_CONTENT: PostContent = { kind: 'tip', text: '', rating: null, photoKeys: [] };

interface ContributeForm {
  control: Control<PostContent>;
  clearErrors: () => void;
  submitPost: () => void;
  /** True while the user decides what happens to the draft of a form that they are closing. */
  isClosing: boolean;
  cancelClosing: () => void;
  finishClosing: (shouldKeepDraft: boolean) => void;
}

/** The state of the Contribute form, which is stored as a draft on each change. */
export function useContributeForm(place: Place, draft: PostDraft, kind?: PostKind): ContributeForm {
  const { connectivity, crashReporter, posts, queryStore, session } = useServices();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const { openSignIn } = useSignInPrompt();
  const showError = useErrorToast();
  const initialContent = draft.initialContent ?? EMPTY_CONTENT;
  const { control, clearErrors, getValues, handleSubmit, submitOnce, subscribe } = usePostForm({
    ...initialContent,
    kind: kind ?? initialContent.kind,
  });
  const [closeAction, setCloseAction] = useState<NavigationAction | null>(null);
  const isFinished = useRef(false);

  useEffect(() => {
    function saveDraft({ values }: { values: PostContent }): void {
      // iOS commits a pending autocorrection as the form closes, which would store the draft again.
      if (isFinished.current) return;
      queryStore
        .saveValue(draft.query, isDraftEmpty(values) ? null : values)
        .catch(crashReporter.recordError);
    }
    return subscribe({ formState: { values: true }, callback: saveDraft });
  }, [subscribe, draft, queryStore, crashReporter]);

  usePreventRemove(!useWatch({ control, compute: isDraftEmpty }), ({ data }) =>
    isFinished.current ? navigation.dispatch(data.action) : setCloseAction(data.action),
  );

  async function createPost(content: PostContent): Promise<void> {
    await posts.createPost(place.id, content);
    isFinished.current = true;
    await queryStore.saveValue(draft.query, null).catch(crashReporter.recordError);
    navigation.goBack();
    if (!connectivity.store.getState().isOnline)
      showToast({ message: 'Saved. It will be sent when you have signal.' });
  }

  function requestSignIn(): void {
    openSignIn(
      {
        title: 'Sign in to post',
        message: 'Your draft is saved, and we’ll bring you back to it.',
        placeId: place.id,
      },
      { type: 'openScreen', routeName: 'Contribute', params: { placeId: place.id } },
    );
  }

  async function finishClosing(shouldKeepDraft: boolean): Promise<void> {
    setCloseAction(null);
    await queryStore.saveValue(draft.query, shouldKeepDraft ? getValues() : null);
    isFinished.current = true;
    if (closeAction) navigation.dispatch(closeAction);
  }

  return {
    control,
    clearErrors,
    submitPost: () =>
      session.store.getState().uid === null ? void handleSubmit(requestSignIn)() : submitOnce(createPost),
    isClosing: closeAction !== null,
    cancelClosing: () => setCloseAction(null),
    finishClosing: (shouldKeepDraft) => void finishClosing(shouldKeepDraft).catch(showError),
  };
}
