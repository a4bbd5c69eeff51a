export const unlock = {
  title: 'Become an Explorer',
  subtitle: {
    default: 'and get the most from every walk',
    Guidance: 'and walk to {{name}}',
    Narration: 'and hear the story of {{name}}',
  },
  features: {
    labels: {title: 'Every label', description: 'All the landmarks around you'},
    guidance: {title: 'Walking guidance', description: 'A trail of dots to the place'},
    narration: {title: 'Audio tours', description: 'Lower your phone and listen'},
  },
  buy: 'Buy for {{price}}',
  buying: 'Waiting for the store…',
  loadingPrice: 'Getting the price…',
  terms: 'One-time purchase. No subscription.',
  restore: 'Restore purchases',
  restoring: 'Checking your purchases…',
  unlocked: 'You’re an Explorer. Everything is unlocked.',
  restored: 'Purchase restored. Everything is unlocked.',
  notSaved: 'Explorer is unlocked. Free up some space so that your phone remembers it.',
  status: {
    priceUnavailable: {
      title: 'The price isn’t available',
      description: 'Check your connection, and that you’re signed in to your store account.',
    },
    pending: {
      title: 'Your purchase is waiting for approval',
      description: 'Explorer unlocks by itself once the payment goes through.',
    },
    declined: {
      title: 'The payment didn’t go through',
      description: 'Check the payment method in your store account, then try again.',
    },
    notOwned: {
      title: 'No purchase to restore',
      description: 'If you bought Explorer before, sign in to the store account that you used.',
    },
    unreachable: {
      title: 'Can’t reach the store',
      description: 'Check your connection and try again. You’re never charged twice.',
    },
  },
} as const;
