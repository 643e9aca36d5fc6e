import { admin } from './admin';

export async function readUserPosts(uid: string) {
  const { docs } = await admin.firestore.collection('posts').where('userId', '==', uid).get();
  return docs.map((snapshot) => snapshot.data());
}
