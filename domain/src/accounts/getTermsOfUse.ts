import type { LegalDocument } from './LegalDocument';

export function getTermsOfUse(contactEmail: string): LegalDocument {
  return {
    title: 'Terms of Use',
    revisionDate: '2027-01-09',
    summary:
      'Fantail is a free guide to New Zealand. By using it you agree to these terms: be kind, post only what is yours, and check conditions before you head out.',
    sections: [
      {
        heading: 'Your safety comes first',
        paragraphs: [
          'The guide’s descriptions, tips and illustrations were made by an AI model from public data, and can be wrong or out of date. Weather, driving times and routes are estimates. Fantail doesn’t know about road or track closures, tides or warnings, so check with official sources before you go.',
          'Trip sharing is not an emergency service. Nobody monitors it, and updates are only sent when your phone has signal. In an emergency, call 111.',
        ],
      },
      {
        heading: 'Your account',
        paragraphs: [
          'You can browse without an account. You need one to keep a list, post or share a trip, and you must be at least 13. Keep sign-in links and codes to yourself: whoever has one can sign in as you.',
          'You can delete your account at any time in Profile.',
        ],
      },
      {
        heading: 'What you post',
        paragraphs: [
          'Your words and photos stay yours. You let us store them and show them in Fantail until you delete them. Post only what you have the right to share, and ask before posting a photo of someone else.',
          'We have no tolerance for objectionable content or abusive users. Don’t post anything hateful, harassing, sexually explicit, violent, illegal or misleading, advertising, other people’s private details, or advice that puts people, wildlife or wāhi tapu at risk. The same goes for your name and profile photo.',
        ],
      },
      {
        heading: 'Moderation',
        paragraphs: [
          'Posts are filtered for abusive language, and you can post up to 20 times an hour. You can report a post or block its author from the post’s menu. A post that three people report is hidden until an editor reviews it.',
          'Editors aim to act on reports within 24 hours. They can hide posts and suspend people who break these terms. Posts are their authors’ views, not ours.',
        ],
      },
      {
        heading: 'The service',
        paragraphs: [
          'Fantail is provided as it is, and may change or be unavailable. Linked articles and map apps belong to other people and have their own terms. As far as the law allows, we aren’t liable for loss that comes from relying on Fantail. Nothing here limits your rights under New Zealand consumer law, and New Zealand law governs these terms.',
        ],
      },
      {
        heading: 'Contact',
        paragraphs: [
          `To ask a question, appeal a decision or report a copyright problem, email ${contactEmail}.`,
        ],
      },
    ],
  };
}
