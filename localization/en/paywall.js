export default {
  title: 'Space Guide Pro',
  tagline: 'Go all the way from beginner to expert.',
  benefits: {
    articles: 'All {{total}} articles, even offline',
    levels: 'Intermediate, Advanced and Expert quizzes',
    missions: 'All {{total}} missions',
    archive: 'Every picture of the day since 1995',
  },
  choosePlan: 'Choose a plan',
  loading: 'Loading the prices',
  saving: 'Save {{percent}}',
  products: {
    pro_yearly: {
      name: 'Yearly',
      period: 'per year',
      terms: '{{price}} a year. Renews automatically until you cancel.',
    },
    pro_monthly: {
      name: 'Monthly',
      period: 'per month',
      terms: '{{price}} a month. Renews automatically until you cancel.',
    },
    pro_lifetime: {
      name: 'Lifetime',
      period: 'pay once',
      terms: 'One payment of {{price}}. No subscription.',
    },
  },
  smallPrint:
    'You can keep using Space Guide without Pro. Cancel in your store account up to 24 hours before a renewal.',
  purchase: 'Get Pro',
  purchasing: 'Waiting for the store…',
  failed: 'The purchase didn’t go through. Check your connection and payment method.',
  pending:
    'Your purchase is waiting for approval. Pro will unlock as soon as the store confirms it.',
  unavailable:
    'We can’t load the prices. Check your connection and that you’re signed in to the store.',
  restore: {
    action: 'Restore purchases',
    busy: 'Checking your purchases…',
    done: 'Your Pro purchase is restored.',
    empty: 'Nothing to restore. Check that you’re signed in to the store account that bought Pro.',
    failed: 'We couldn’t check your purchases. Check your connection and try again.',
  },
  welcome: {
    title: 'Welcome to Pro',
    message: 'Every article, level and mission is now yours.',
  },
  member: 'Everything is unlocked. Thank you!',
  currentPlan: 'Your plan',
  manage: 'Manage subscription',
  upgrade: 'Upgrade to Pro',
  upgradeHint: 'Every article, level and mission',
}
