export interface TestLogin {
  uid: string;
  displayName: string;
  email: string;
  role: 'traveller' | 'editor';
}

export const TEST_LOGINS: TestLogin[] = [
  { uid: 'test-aroha', displayName: 'Aroha', email: 'aroha@fantail.example', role: 'traveller' },
  { uid: 'test-ben', displayName: 'Ben', email: 'ben@fantail.example', role: 'traveller' },
  { uid: 'test-mere', displayName: 'Mere', email: 'mere@fantail.example', role: 'editor' },
];
