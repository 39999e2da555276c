export const auth = {
  tagline: 'Every tracker proven before you leave',
  features: {
    guides: 'Guided installs',
    diagnostics: 'Live diagnostics',
    offline: 'Works offline',
  },
  email: 'E-mail',
  emailRequired: 'Enter your e-mail address.',
  emailInvalid: 'This does not look like an e-mail address.',
  password: 'Password',
  passwordRequired: 'Enter your password.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  forgotPassword: 'Forgot your password? Ask your office to reset it.',
  signIn: 'Sign in',
  expired: {
    header: 'Sign in again',
    title: 'Your session has expired',
    message: 'Your work is safe on this phone. Enter your password and syncing carries on.',
  },
  selfInstallDisabled: {
    title: 'Self-install is not enabled',
    message: 'Ask your tracker supplier to turn it on for your account, or to send a technician.',
    checkAgain: 'Check again',
    stillDisabled: 'It is not enabled yet.',
  },
} as const;
