import {
  MAX_POST_PHOTO_COUNT,
  MAX_POST_TEXT_LENGTH,
  type DisplayedPost,
  type PostContent,
  type PostKind,
} from '@fantail/domain';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useUid } from '../../hooks/common/useSession';
import { FormTextField } from '../common/FormTextField';
import { LocalPhoto } from '../photos/LocalPhoto';
import { PhotoField } from '../photos/PhotoField';
import { PostPhoto } from '../posts/PostPhoto';
import { RatingField } from './RatingField';

const TEXT_PROMPTS: Record<PostKind, { label: string; placeholder: string }> = {
  tip: { label: 'Your tip', placeholder: 'What do you wish you’d known before you came?' },
  thing_to_do: { label: 'What to do', placeholder: 'A walk, a swim, a lookout… and how to find it' },
  photo: { label: 'Caption (optional)', placeholder: 'Where and when did you take it?' },
  recommendation: { label: 'Your review', placeholder: 'What made it worth going, or not?' },
};

interface PostFieldsProps {
  control: Control<PostContent>;
  /** The post that is being edited. Its photos are in the form by key, and added photos by path. */
  editedPost?: DisplayedPost;
}

export function PostFields({ control, editedPost }: PostFieldsProps) {
  const uid = useUid();
  const kind = useWatch({ control, name: 'kind' });
  const rating = useController({ control, name: 'rating' });
  const photos = useController({ control, name: 'photoKeys' });
  const textField = (
    <FormTextField
      control={control}
      name="text"
      {...TEXT_PROMPTS[kind]}
      hint="Public, with your name"
      characterLimit={MAX_POST_TEXT_LENGTH}
      multiline
    />
  );

  return (
    <>
      {kind === 'recommendation' && (
        <RatingField
          value={rating.field.value}
          onChange={rating.field.onChange}
          errorMessage={rating.fieldState.error?.message}
        />
      )}
      {kind !== 'photo' && textField}
      <PhotoField
        paths={photos.field.value}
        onChange={photos.field.onChange}
        directory={uid === null ? 'device/posts' : `users/${uid}/posts`}
        maxCount={MAX_POST_PHOTO_COUNT}
        errorMessage={photos.fieldState.error?.message}
        renderPhoto={(keyOrPath) =>
          editedPost?.photoKeys.includes(keyOrPath) ? (
            <PostPhoto post={editedPost} photoKey={keyOrPath} />
          ) : (
            <LocalPhoto path={keyOrPath} />
          )
        }
      />
      {kind === 'photo' && textField}
    </>
  );
}
