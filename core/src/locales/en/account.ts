export const account = {
  signIn: 'Sign in',
  signInNeeded: 'Sign in to continue',
  signInWhy: 'Your phone number is all that it takes. There is no signup.',
  ownerNeeded: 'Open your kitchen first',
  ownerWhy: 'You need its phone number and manage code.',
  ownerAction: 'Manage My Kitchen',

  phoneTitle: 'What is your number?',
  phoneMessage: 'We will send you a code by SMS. There is no signup and no password.',
  sendCode: 'Send code',
  codeTitle: 'Enter the code',
  codeMessage: 'We sent it to {{phone}}.',
  verify: 'Verify',
  resend: 'Resend code',
  resendIn: 'Resend in {{seconds}} s',
  resent: 'A new code is on its way.',
  changeNumber: 'Change number',
  unreachable: "Can't reach sign-in, retry.",

  language: 'Language',
  languageButton: 'Language: {{name}}',
  followDevice: 'Same as this device',

  privacy: {
    title: 'Privacy',
    intro: 'You can browse without telling us anything. There are no ads and no tracking.',
    keptTitle: 'What we keep',
    kept: 'For a diner: your phone number, language, requests, skipped meals and reports, and the name and address notes that you give. For a kitchen: its listing, and the regulars that its owner adds.',
    seenTitle: 'Who sees it',
    seen: 'A listing is public, with its phone number. A kitchen sees your number and notes while your request is open, and for 30 days after your plan ends. Reviewers never see your requests. Our SMS provider gets your number to deliver messages, and a sister app gets it when you sign in there.',
    deleteTitle: 'How to delete it',
    delete:
      'Choose Delete account in the menu of My Plan. Your account and requests go at once, and leave our backups as those expire. Address notes are erased anyway 90 days after a request closes. An owner can remove a kitchen from My Kitchen.',
    contactTitle: 'Who to ask',
  },
};
