import type { LegalDocument } from './LegalDocument';

export function getPrivacyPolicy(contactEmail: string): LegalDocument {
  return {
    title: 'Privacy Policy',
    revisionDate: '2027-01-09',
    summary:
      'Fantail keeps what it needs to run your list, posts and trips. It has no advertising or analytics, it doesn’t sell your information, and your GPS position is never sent to our servers.',
    sections: [
      {
        heading: 'What we store',
        paragraphs: [
          'When you sign in, we store your email address, how and when you signed in, and any name or picture link that Apple or Google passes on. We also store what you add: your display name and profile photo, list and notes, posts and photos, reports, blocked users, trips and trip updates.',
          'To limit abuse, we record when you last posted and uploaded. Our servers log requests, including IP addresses. If the app hits an error, it sends a crash report with the error, your phone’s model and system version, and an installation identifier.',
        ],
      },
      {
        heading: 'Who can see it',
        paragraphs: [
          'Anyone using Fantail can see your posts, with your display name and profile photo. Anyone with your trip link can see your name and that trip until you stop it or replace the link. A photo can be opened by anyone who has its address, until you delete it.',
          'Other travellers never see your email address, list, notes or blocked users. Editors can see reports and hidden posts.',
        ],
      },
      {
        heading: 'What stays on your phone',
        paragraphs: [
          'With your permission, Fantail uses your location while it is open to show where you are, list nearby places, plan routes and find your car. Your car spot, with its note and photo, is stored only on your phone.',
          'The camera and gallery are used only when you add a photo. Photos are resized before upload, which removes their location details. Your phone also keeps a copy of your data and of unsent changes, so that Fantail works without signal.',
        ],
      },
      {
        heading: 'Other services',
        paragraphs: [
          'Google Firebase runs sign-in, our database, our servers and crash reports, and a storage provider holds photos. They may hold information outside New Zealand.',
          'Maps load from Google or Apple, guide photos from hosts such as Wikimedia Commons, and articles from their publishers. Each sees your IP address and what you load. Directions pass your destination and stops to your map app. Our server asks for weather by place, with nothing about you.',
        ],
      },
      {
        heading: 'Deleting your account',
        paragraphs: [
          'We keep your information until you delete it. Deleting your account removes your sign-in, profile, list, posts, reports, trips and photos, and the copy on the phone you use to do it. Your sign-in and trip link stop working straight away, and the rest is usually gone within minutes. Uninstall Fantail from your other phones to be sure their copies go too.',
          'Afterwards we keep only the account’s random identifier and the time of deletion, so that another phone can’t upload the data again. Photos that an editor added to the guide stay in it. If another traveller saved one of your things to do, the start of its text stays in their list and trips, without your name. Server logs, abuse limits and crash reports expire separately.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          `You can export your data and correct your name and photo in Profile. For anything else, email ${contactEmail}. If you aren’t happy with our answer, you can complain to New Zealand’s Privacy Commissioner.`,
        ],
      },
    ],
  };
}
