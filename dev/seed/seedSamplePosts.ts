import type { PostContent } from '@fantail/domain';
import { randomUUID } from 'node:crypto';
import { TEST_LOGINS } from '../testLogins';
import type { EmulatorAdmin } from './emulatorAdmin';
import { getPlace } from './getPlace';
import { seedPost } from './seedPost';
import { seedUpload } from './seedUpload';

const POST_INTERVAL_MS = 9 * 3_600_000;

interface SamplePost extends Pick<PostContent, 'kind' | 'text'> {
  slug: string;
  /** A place can have only one sample recommendation, because its rating is written as the place's total. */
  rating?: number;
  illustrationIds?: string[];
}

const SAMPLE_POSTS: SamplePost[] = [
  {
    slug: 'milford-sound',
    kind: 'tip',
    text: 'Sample tip: fill the tank in Te Anau and pack insect repellent.',
  },
  {
    slug: 'milford-sound',
    kind: 'recommendation',
    text: 'Sample recommendation: rain brings out the waterfalls.',
    rating: 5,
    illustrationIds: ['milford-sound', 'doubtful-sound'],
  },
  {
    slug: 'cathedral-cove',
    kind: 'photo',
    text: 'Sample photo post, with an illustration.',
    illustrationIds: ['cathedral-cove'],
  },
  {
    slug: 'milford-sound',
    kind: 'thing_to_do',
    text: 'Sample thing to do: watch the sunset from the foreshore.',
  },
  {
    slug: 'abel-tasman-national-park',
    kind: 'tip',
    text: 'Sample tip: check the tide times before you set out.',
  },
];

/** Writes a few posts by the test logins. The text of each says that it is a sample. */
export async function seedSamplePosts(admin: EmulatorAdmin): Promise<void> {
  async function seedSamplePost(
    { slug, illustrationIds = [], ...content }: SamplePost,
    index: number,
  ): Promise<void> {
    const author = TEST_LOGINS[index % TEST_LOGINS.length];
    if (!author) throw new RangeError('TEST_LOGINS must not be empty');
    const id = randomUUID();
    const placeId = getPlace(slug).id;
    const photoKeys = await Promise.all(
      illustrationIds.map((illustrationId) =>
        seedUpload(admin, illustrationId, { ownerId: author.uid, attachedTo: `posts/${id}` }),
      ),
    );
    const createdAt = new Date(Date.now() - (index + 1) * POST_INTERVAL_MS).toISOString();
    await seedPost(admin, author, { ...content, id, placeId, photoKeys, createdAt });
    if (content.rating)
      await admin.firestore.doc(`placeRatings/${placeId}`).set({ ratingCount: 1, ratingSum: content.rating });
  }

  await Promise.all(SAMPLE_POSTS.map(seedSamplePost));
}
