import type { accounts as tr } from '../tr/accounts';

export const accounts: typeof tr = {
  fields: {
    email: 'Email',
    password: 'Password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    passwordHint: 'At least 8 characters.',
    role: 'Your role',
    name: 'Full name',
    phone: 'Phone',
    phoneHint: 'Seen only by someone you have a deal with.',
    companyName: 'Company name',
    taxOrIdNo: 'Tax or ID number',
    taxOrIdNoHint:
      'Goes into U-ETDS reports of your loads. Your carrier sees four digits, and may see all in the ministry’s PDF.',
  },
  signIn: {
    title: 'Sign in',
    line: 'Find a vehicle for your load, or a load for your vehicle.',
    action: 'Sign in with email',
    other: 'No account yet? Create one',
    forgot: 'I forgot my password',
  },
  signUp: {
    title: 'Create an account',
    line: 'An email and a password are enough. You choose your role next.',
    action: 'Create account',
    other: 'Have an account? Sign in',
  },
  roleSetup: {
    title: 'About you',
    line: 'Choose your role and enter your details.',
    cargo: 'You post loads, collect offers and watch the vehicle live.',
    carrier: 'You find loads that fit, make offers and report to U-ETDS.',
    action: 'Get started',
    otherAccount: 'Sign in with another account',
  },
  signOut: {
    action: 'Sign out',
    question: 'Sign out?',
    cargo: 'The lists saved on this device are erased.',
    carrier: 'The lists saved on this device are erased. On a trip, location sharing stops.',
  },
  forgot: {
    title: 'Forgotten password',
    line: 'Enter your email and we will send a link for setting a new password.',
    action: 'Send the link',
    sentTitle: 'Check your email',
    sent: 'If {{email}} has an account, the link is on its way. It works for one hour.',
  },
  reset: {
    title: 'New password',
    line: 'Choose your new password. You are signed out on your other devices.',
    action: 'Save and sign in',
    again: 'Ask for a new link',
  },
  profile: {
    title: 'Profile',
    account: 'Account',
    preferences: 'Preferences',
    data: 'Your data',
    language: 'Language',
  },
  details: { title: 'My details', saved: 'Your details are saved' },
  password: {
    title: 'Change password',
    line: 'You are signed out on your other devices.',
    changed: 'Your password is changed',
  },
  role: {
    title: 'Change role',
    to: {
      cargo: {
        question: 'Become a cargo owner?',
        message:
          'Your pending offers and availability posts are closed. Your U-ETDS reports are hidden until you change back, so export them first if you need them. The role cannot change during a trip, or while a report is waiting to be sent.',
        action: 'Become a cargo owner',
      },
      carrier: {
        question: 'Become a vehicle owner?',
        message:
          'Your open loads are closed, and you leave your team if you have one. The role cannot change during a shipment.',
        action: 'Become a vehicle owner',
      },
    },
    changed: 'Your role is changed',
  },
  notifications: {
    title: 'Notification settings',
    line: 'What you turn off raises no alert on your device, but still reaches your inbox.',
    closedApp: 'What arrives while the app is closed is shown when you open it.',
    offers: { name: 'Offers', caption: 'New, accepted and closed offers' },
    shipments: { name: 'Shipments', caption: 'Loading, departure, delivery and cancellation' },
    matches: { name: 'Matches', caption: 'Invitations, and vehicles that fit your searches' },
    reports: { name: 'U-ETDS', caption: 'The outcome of your reports' },
  },
  company: {
    title: 'My team',
    line: 'Your colleagues share loads, shipments, codes and the map with you.',
    members: 'Members',
    you: '{{name}} (you)',
    founder: 'Founder',
    joined: 'Joined {{day}}',
    onlyFounder: 'Only the founder can invite and remove members.',
    changed: 'Your team has changed',
    changedText: 'The earlier loads and shipments are no longer in your lists.',
    invite: {
      action: 'Invite a colleague',
      code: 'Invitation code',
      terms:
        'It admits one person, until {{until}}. Your colleague enters it under Profile, My team.',
      copy: 'Copy the code',
      copied: 'The code is copied',
      revoke: 'Cancel the invitation',
    },
    join: {
      title: 'Join a team',
      hint: 'Ask the team’s founder for the code. Your earlier loads are not shared, and come back if you leave.',
      question: 'Join the team?',
      message:
        'Your open loads are cancelled and your saved searches removed. You cannot join during a shipment.',
      action: 'Join the team',
    },
    remove: {
      label: 'Remove {{name}} from the team',
      question: 'Remove {{name}} from the team?',
      message:
        'They lose the loads and shipments at once. Loading and delivery codes not yet used are replaced, so pass the new ones on.',
      action: 'Remove',
    },
    leave: {
      question: 'Leave the team?',
      message:
        'Loads and shipments stay with the team, those you posted too. Codes not yet used are replaced.',
      action: 'Leave the team',
    },
  },
  privacy: {
    title: 'What we collect',
    why: 'Why',
    howLong: 'For how long',
    details: {
      title: 'Personal details',
      what: 'Email, name, phone, company name, tax or ID number, plates and U-ETDS reports.',
      why: 'For your account, matching and reporting. Only someone you have a deal with sees your phone and full plate. No user sees your email. A sender’s tax or ID number goes to the ministry in the U-ETDS report: the carrier sees four of its digits, and the ministry’s PDF can show all of them.',
      howLong: 'Until you delete your account, then {{days}} days at most.',
    },
    location: {
      title: 'Location',
      what: 'The vehicle’s position during a trip, also in the background. Your position when you search nearby.',
      why: 'So that the cargo owner, and a recipient they give a link, can follow the vehicle. Sharing ends at delivery.',
      howLong: 'A trip’s trail stays until you delete your account, then {{days}} days at most.',
    },
    photos: {
      title: 'Photos',
      what: 'The photos you add to a load or a vehicle. The location inside them is removed.',
      why: 'So that the other party can see the load or the vehicle.',
      howLong: 'Until you delete your account, then {{days}} days at most.',
    },
    crashes: {
      title: 'Crash reports',
      what: 'If the phone app crashes: the kind of error, its place in the code and the device model. No names, phones or codes.',
      why: 'To find and fix the fault. Reports go to Firebase Crashlytics.',
      howLong: 'Crashlytics keeps a report for 90 days, then starts to remove it.',
    },
  },
  credits: {
    title: 'Data sources',
    openStreetMap: 'Land and water outlines, and the road network cut from them. Licence: ODbL.',
    geoNames: 'The coordinates of towns. Licence: CC BY 4.0.',
    naturalEarth: 'Province borders and neighbouring countries. Public domain.',
    kgm: 'Road distances between provinces.',
  },
  deletion: {
    title: 'Delete account',
    atOnce: 'At once',
    atOnceText:
      'You are signed out everywhere. Your profile, posts and offers vanish. Shipments not yet loaded are cancelled, and the other party is told.',
    later: 'Within {{days}} days',
    laterText: 'Your identity, photos, positions and reports are erased.',
    kept: 'What stays',
    keptText:
      'The other party keeps the date, route, weight and price of past shipments, against “Deleted user”. If you have a team, loads and shipments stay with it.',
    finalTitle: 'This cannot be undone',
    finalText: 'An account cannot be deleted while goods are aboard.',
    word: 'DELETE',
    confirm: 'Type {{word}} to confirm',
    action: 'Delete my account',
    done: 'Your account is closed',
    doneText: 'Your data will be erased within {{days}} days.',
  },
};
