# Terms that the credit_cards_india data set (commit 66368c4) states only in prose, restated as
# fields. They are model-written from that prose, and no issuer has confirmed them.
# docs/card-import.md describes each field.

# Applied to a card whose file lists no exclusion at all.
assumed_exclusions: [fuel, rent, wallet-loads, emi]

# Keyed by the data set's merchant token. One with no category takes its rule's categories.
merchants:
  abhibus: { name: AbhiBus, category: travel }
  adani-one: { name: Adani One, category: travel }
  air-india-direct: { name: Air India, category: travel }
  airtel-thanks-app: { name: Airtel Thanks, category: utilities }
  ajio: { name: AJIO, category: online }
  amazon: { name: Amazon, category: online }
  amazon-pay: { name: Amazon, category: online }
  amazon-prime: { name: Prime Video, category: entertainment }
  apollo-24-7: { name: Apollo 24/7, category: online }
  apollo-pharmacy: { name: Apollo Pharmacy, category: other }
  baby-shop: { name: Landmark stores }
  bigbasket: { name: BigBasket, category: groceries }
  blinkit: { name: Blinkit, category: groceries }
  bookmyshow: { name: BookMyShow, category: entertainment }
  bpcl: { name: BPCL, category: fuel }
  cleartrip: { name: Cleartrip, category: travel }
  confirmtkt: { name: ConfirmTkt, category: travel }
  cult-fit: { name: cult.fit, category: other }
  district: { name: District, category: entertainment }
  dominos: { name: Domino's, category: dining }
  easemytrip: { name: EaseMyTrip, category: travel }
  easybuy: { name: Landmark stores }
  eazydiner: { name: EazyDiner, category: dining }
  edge-travel: { name: Axis Travel EDGE, category: travel }
  etihad-direct: { name: Etihad, category: travel }
  flipkart: { name: Flipkart, category: online }
  google-pay-bills: { name: Google Pay, category: utilities }
  google-pay-recharges: { name: Google Pay, category: utilities }
  gyftr: { name: GyFTR, category: online }
  home-centre: { name: Landmark stores }
  homestop: { name: Shoppers Stop, category: other }
  hotstar: { name: JioHotstar, category: entertainment }
  hp-pay: { name: HP Pay app, category: fuel }
  hpcl: { name: HPCL, category: fuel }
  hsbc-travel: { name: HSBC Travel Edit, category: travel }
  igp: { name: IGP, category: online }
  indigo-app: { name: IndiGo, category: travel }
  indigo-web: { name: IndiGo, category: travel }
  instamart: { name: Instamart, category: groceries }
  iocl: { name: IndianOil, category: fuel }
  irctc-direct: { name: IRCTC AC classes, category: travel }
  irctc-rail: { name: IRCTC AC classes, category: travel }
  ishop: { name: ICICI iShop, category: travel }
  ixigo: { name: ixigo, category: travel }
  jiomart: { name: JioMart, category: groceries }
  kotak-unbox: { name: Kotak Unbox, category: travel }
  lic: { name: LIC, category: insurance }
  lifestyle: { name: Landmark stores }
  marks-spencer: { name: Marks & Spencer, category: online }
  marriott-direct: { name: Marriott, category: travel }
  max: { name: Landmark stores }
  mmt: { name: MakeMyTrip, category: travel }
  myntra: { name: Myntra, category: online }
  netflix: { name: Netflix, category: entertainment }
  netmeds: { name: Netmeds, category: online }
  nykaa: { name: Nykaa, category: online }
  ola: { name: Ola, category: travel }
  oyo: { name: OYO, category: travel }
  paytm-app: { name: Paytm }
  payzapp: { name: PayZapp }
  phonepe-app: { name: PhonePe }
  pvr: { name: PVR, category: entertainment }
  reliance-bp: { name: Jio-bp, category: fuel }
  reliance-digital: { name: Reliance Digital, category: online }
  reliance-smart: { name: Reliance Smart, category: groceries }
  reliance-smart-superstore: { name: Reliance Smart, category: groceries }
  scapia-app: { name: Scapia, category: travel }
  shoppers-stop: { name: Shoppers Stop, category: other }
  singapore-airlines: { name: Singapore Airlines, category: travel }
  smartbuy: { name: HDFC SmartBuy }
  snapdeal: { name: Snapdeal, category: online }
  sony-liv: { name: Sony LIV, category: entertainment }
  spar: { name: Landmark stores }
  spicejet: { name: SpiceJet, category: travel }
  swiggy: { name: Swiggy, category: dining }
  tata-1mg: { name: Tata 1mg, category: online }
  tata-cliq: { name: Tata CLiQ, category: online }
  tata-neu: { name: Tata Neu, category: online }
  trends: { name: Reliance Trends, category: online }
  uber: { name: Uber, category: travel }
  uni-store: { name: Uni Store, category: online }
  urban-company: { name: Urban Company, category: online }
  yatra: { name: Yatra, category: travel }
  zee5: { name: ZEE5, category: entertainment }
  zepto: { name: Zepto, category: groceries }
  zomato: { name: Zomato, category: dining }

cards:
  amex-mrcc:
    milestones:
      6000: { counted: false }
      900000: { counted: false }
  amex-platinum-charge:
    milestones:
      2000000: { recurrence: renewal }
  amex-platinum-reserve:
    milestones:
      50000: { value_inr: 1000 }
    welcome: { units: 11000, spend_inr: 30000, months: 3 }
  amex-platinum-travel:
    milestones:
      700000: { value_inr: 16750 }
    welcome: { units: 10000, spend_inr: 15000, months: 3 }
  amex-smartearn:
    welcome: { value_inr: 500, spend_inr: 10000, months: 3 }
  au-altura-plus:
    rules:
      merchant-categories: { covers: [groceries, dining] }
  au-ananta:
    welcome: { units: 8000, spend_inr: 1 }
  au-ca:
    audience: profession
    note: For chartered accountants who are members of the ICAI.
    welcome: { units: 2000, spend_inr: 5000 }
  au-cheq:
    rules:
      favourite-brands: { counted: false }
      cheq-upi: { counted: false }
  au-ixigo:
    welcome: { units: 1000, spend_inr: 1 }
  au-laksya:
    welcome: { value_inr: 1000, spend_inr: 1 }
  au-nomo:
    welcome: { units: 500, spend_inr: 1 }
  au-paytm:
    rules:
      paytm-upi: { counted: false }
  au-prathama:
    milestones:
      5000: { counted: false }
  au-tejas:
    rules:
      select-categories: { counted: false }
    welcome: { value_inr: 500, spend_inr: 1 }
  au-xcite:
    rules:
      select-categories: { counted: false }
  au-xcite-ultra:
    milestones:
      5000: { counted: false }
  au-zenith-plus:
    welcome: { value_inr: 5000 }
  axis-ace:
    rules:
      bill-payments-recharges-google-pay: { cap_group: partners }
      swiggy-zomato-ola-partners: { cap_group: partners }
  axis-airtel:
    rules:
      airtel-thanks-utility: { counted: false }
    welcome: { value_inr: 250, spend_inr: 1 }
  axis-atlas:
    rules:
      travel-airline-hotel-portal:
        at_merchants: [edge-travel, air-india-direct, indigo-web, spicejet, marriott-direct]
        past_cap: base
    welcome: { units: 2500, spend_inr: 1 }
  axis-cashback:
    rules:
      online-spends:
        covers: [online]
        at_merchants: [swiggy, zomato, bigbasket, blinkit, instamart, zepto]
    welcome: { value_inr: 1000, spend_inr: 1 }
  axis-fibe:
    audience: existing_customers
    base: { paid_by: card }
  axis-flipkart:
    welcome: { value_inr: 250, spend_inr: 1 }
  axis-flipkart-super-elite:
    rules:
      flipkart-plus-members: { effective_rate: 8 }
  axis-google-pay-flex:
    rules:
      2x-spend-active: { covers: all, paid_by: both }
    welcome: { value_inr: 475, spend_inr: 500 }
  axis-horizon:
    milestones:
      0: { recurrence: renewal }
    welcome: { units: 5000, spend_inr: 1000 }
  axis-indianoil-premium:
    rules:
      indianoil-fuel: { past_cap: base }
      grocery-supermarket: { past_cap: base }
    welcome: { units: 500, spend_inr: 1 }
  axis-indigo:
    rules:
      upi-rupay-spend: { covers: all, paid_by: upi }
    milestones:
      0: { recurrence: renewal }
    welcome: { units: 1200 }
  axis-indigo-premium:
    milestones:
      0: { recurrence: renewal }
    welcome: { units: 5000 }
  axis-lic-platinum:
    rules:
      lic-premium-and-forex: { covers: [international], at_merchants: [lic] }
  axis-lic-signature:
    rules:
      lic-premium-and-forex: { covers: [international], at_merchants: [lic] }
  axis-magnus:
    rules:
      monthly-spend-above-threshold: { covers: all, above_spend_inr: 150000 }
      travel-edge-portal: { past_cap: base }
    milestones:
      150000: { recurrence: once, units: 25000 }
    welcome: { value_inr: 12500 }
  axis-my-zone-easy:
    min_deposit_inr: 15000
  axis-pride-platinum:
    audience: government
  axis-pride-signature:
    audience: defence
  axis-privilege:
    welcome: { value_inr: 2500 }
  axis-privilege-easy:
    min_deposit_inr: 65000
    welcome: { units: 12500, spend_inr: 1 }
  axis-rupay:
    note: This is a range of RuPay cards, not one card. Fees and rewards depend on the card that you pick.
  axis-samsung-signature:
    welcome: { units: 2500, spend_inr: 1 }
  axis-select:
    welcome: { units: 10000, spend_inr: 1 }
  axis-shoppers-stop:
    rules:
      shoppers-stop-exclusive-brand-apparel: { counted: false }
    welcome: { value_inr: 300, spend_inr: 1 }
  axis-spicejet-voyage:
    rules:
      online-bill-payment: { counted: false }
      online-entertainment: { counted: false }
      spicejet-app-and-website: { card_attributable_rate: 6 }
      online-food-delivery: { at_merchants: [swiggy, zomato] }
    welcome: { value_inr: 1500, spend_inr: 1 }
  axis-spicejet-voyage-black:
    rules:
      spicejet-app-website: { card_attributable_rate: 6 }
      online-food-bills-entertainment: { at_merchants: [swiggy, zomato] }
    welcome: { value_inr: 4000, spend_inr: 1 }
  bob-assam-rifles-the-sentinel:
    audience: defence
    milestones:
      100000: { months: 3 }
    welcome: { units: 500, spend_inr: 5000, months: 2 }
  bob-cma-one:
    audience: profession
    note: For cost accountants who are members of the ICMAI.
    welcome: { units: 500, spend_inr: 5000, months: 2 }
  bob-easy:
    welcome: { units: 500, spend_inr: 5000, months: 2 }
  bob-eterna:
    milestones:
      50000: { months: 2 }
  bob-etihad-guest:
    welcome: { units: 5000, spend_inr: 25000, months: 2 }
  bob-etihad-guest-premium:
    welcome: { units: 10000, spend_inr: 25000, months: 2 }
  bob-hpcl-energie:
    welcome: { units: 500, spend_inr: 5000, months: 2 }
  bob-icai-exclusive:
    audience: profession
    note: For chartered accountants who are members of the ICAI.
    welcome: { units: 500, spend_inr: 5000, months: 2 }
  bob-icsi-diamond:
    audience: profession
    note: For company secretaries who are members of the ICSI.
    welcome: { units: 500, spend_inr: 5000, months: 2 }
  bob-indian-army-yoddha:
    audience: defence
    milestones:
      100000: { months: 3 }
    welcome: { units: 500, spend_inr: 5000, months: 2 }
  bob-indian-coast-guard-rakshamah:
    audience: defence
    milestones:
      100000: { months: 3 }
    welcome: { units: 500, spend_inr: 5000, months: 2 }
  bob-indian-navy-varunah:
    audience: defence
    milestones:
      100000: { months: 3 }
    welcome: { units: 500, spend_inr: 5000, months: 2 }
  bob-irctc:
    welcome: { units: 500, spend_inr: 5000, months: 2 }
  bob-premier:
    welcome: { units: 500, spend_inr: 5000, months: 2 }
  bob-prime:
    min_deposit_inr: 30000
    welcome: { units: 500, spend_inr: 5000, months: 2 }
  bob-scapia:
    rules:
      upi-spends: { covers: all, paid_by: upi }
  bob-select:
    welcome: { units: 500, spend_inr: 5000, months: 2 }
  bob-snapdeal:
    rules:
      snapdeal: { cap_group: shopping }
      online-departmental: { cap_group: shopping }
  bob-tiara:
    audience: women
    added_rules:
      - { category: upi, covers: all, paid_by: upi, cap_per_cycle: 500, cycle: statement }
  bob-uni-goldx:
    rules:
      uni-store-vouchers: { rate_pct: 5 }
  bob-vikram:
    audience: defence
  equitas-selfe:
    rules:
      choose-2-of-5-categories: { counted: false }
  federal-celesta:
    welcome: { value_inr: 600, spend_inr: 10000 }
  federal-imperio:
    welcome: { value_inr: 400, spend_inr: 5000 }
  federal-rupay-signet:
    rules:
      electronics-apparel: { counted: false }
    welcome: { value_inr: 200, spend_inr: 3000 }
  federal-signet:
    welcome: { value_inr: 200, spend_inr: 3000 }
  hdfc-diners-black:
    rules:
      smartbuy-hotels: { cap_group: smartbuy }
      smartbuy-flights: { cap_group: smartbuy }
    added_rules:
      - { category: groceries, covers: [groceries], cap_per_cycle: 2000, cycle: monthly }
    note: The cap on groceries comes from a third-party review, not from the bank.
  hdfc-diners-rewardz:
    rules:
      weekend-dining: { counted: false }
  hdfc-freedom:
    added_rules:
      - { category: utilities, covers: [utilities], cap_per_cycle: 2000, cycle: monthly }
    welcome: { units: 500 }
  hdfc-indianoil:
    rules:
      indianoil-fuel: { effective_per_inr: 100 }
  hdfc-marriott-bonvoy:
    milestones:
      all: { counted: false }
  hdfc-millennia:
    welcome: { units: 1000 }
  hdfc-moneyback-plus:
    welcome: { units: 500 }
  hdfc-phonepe-ultimo:
    base: { paid_by: upi }
  hdfc-phonepe-uno:
    rules:
      upi-scan-and-pay: { covers: all, paid_by: upi }
  hdfc-pixel-go:
    rules:
      upi-spends: { covers: all, paid_by: upi }
  hdfc-pixel-play:
    rules:
      upi: { covers: all, paid_by: upi, at_merchants: [] }
  hdfc-regalia:
    welcome: { units: 2500 }
  hdfc-regalia-gold:
    welcome: { value_inr: 2500 }
  hdfc-shoppers-stop:
    milestones:
      15000: { counted: false }
    welcome: { value_inr: 500 }
  hdfc-shoppers-stop-black:
    milestones:
      50000: { counted: false }
  hdfc-swiggy-blck:
    rules:
      swiggy-app: { at_merchants: [swiggy, instamart] }
      online-select:
        at_merchants:
          [myntra, ajio, nykaa, netmeds, reliance-digital, uber, ola, easemytrip, ixigo, yatra]
  hdfc-swiggy-hdfc:
    rules:
      online-mcc:
        at_merchants: [myntra, ajio, nykaa, netmeds, reliance-digital, uber, ola]
  hdfc-swiggy-ornge:
    rules:
      swiggy-app: { at_merchants: [swiggy, instamart] }
      online-mcc:
        at_merchants:
          [myntra, ajio, nykaa, netmeds, reliance-digital, uber, ola, easemytrip, ixigo, yatra]
  hdfc-tata-neu-infinity:
    rules:
      tata-neu-app-partners: { cap_group: tata-neu }
      tata-neu-app-non-partner: { cap_group: tata-neu }
    added_rules:
      - category: insurance
        covers: [insurance]
        paid_by: both
        cap_per_cycle: 2000
        cycle: monthly
    welcome: { units: 1499 }
  hdfc-tata-neu-plus:
    welcome: { units: 499 }
  hdfc-upi-rupay:
    joining_fee_inr: 500
    annual_fee_inr: 500
    note: The fee is not published. We assume ₹500 plus GST, as on other entry cards of this bank.
    rules:
      groceries-supermarket-dining-payzapp:
        covers: [groceries, dining]
        paid_by: both
        at_merchants: []
      utilities: { covers: [utilities] }
  hsbc-live-plus:
    note: The 10% rate may also cover other dining and groceries. We count it only where the listed terms are certain.
    welcome: { value_inr: 1000 }
  hsbc-premier:
    audience: existing_customers
    rules:
      travel-bookings: { at_merchants: [hsbc-travel] }
  hsbc-rupay-cashback:
    welcome: { value_inr: 750, spend_inr: 1 }
  hsbc-rupay-platinum:
    welcome: { value_inr: 500 }
  hsbc-travelone:
    rules:
      flights-travel-agg-forex:
        covers: [international]
        at_merchants: [mmt, cleartrip, yatra, easemytrip, ixigo, air-india-direct, indigo-web]
        past_cap: base
    welcome: { value_inr: 1000, spend_inr: 25000 }
  hsbc-visa-platinum:
    welcome: { units: 2000 }
  icici-adani-one-platinum:
    welcome: { value_inr: 2000, spend_inr: 10000, months: 2 }
  icici-adani-one-signature:
    welcome: { value_inr: 5000, spend_inr: 25000, months: 2 }
  icici-amazon-pay:
    audience: existing_customers
    rules:
      amazon-in-prime: { counted: false }
      amazon-pay-partners: { counted: false }
  icici-coral:
    rules:
      ishop-hotels: { cap_group: ishop }
      ishop-flights: { cap_group: ishop }
  icici-emeralde:
    rules:
      ishop-hotels: { cap_group: ishop }
      ishop-flights: { cap_group: ishop }
    added_rules:
      - category: utilities-and-insurance
        covers: [utilities, insurance]
        effective_rate: 1
    welcome: { units: 12000 }
  icici-hpcl-coral:
    rules:
      hpcl-fuel: { rate_pct: 2.5 }
  icici-hpcl-super-saver:
    rules:
      hpcl-fuel-via-hp-pay: { rate_pct: 4 }
    welcome: { units: 2000, spend_inr: 5000 }
  icici-mmt:
    added_rules:
      - category: insurance
        covers: [insurance]
        paid_by: both
        cap_per_cycle: 1000
        cycle: annual
    welcome: { value_inr: 1000 }
  icici-mmt-platinum:
    welcome: { value_inr: 500 }
  icici-parakram:
    audience: defence
    excludes: [international]
  icici-parakram-select:
    audience: defence
    excludes: [international]
  icici-rubyx:
    rules:
      ishop-hotels: { cap_group: ishop }
      ishop-flights: { cap_group: ishop }
  icici-sapphiro:
    rules:
      ishop-hotels: { cap_group: ishop }
      ishop-flights: { cap_group: ishop }
    added_rules:
      - category: utilities-and-insurance
        covers: [utilities, insurance]
        effective_rate: 1
  idfc-first-ashva:
    rules:
      weekend-dining: { counted: false }
    welcome: { units: 7500 }
  idfc-first-classic:
    rules:
      incremental-monthly-above-20k: { covers: all, above_spend_inr: 20000, cycle: monthly }
    welcome: { value_inr: 500, spend_inr: 500 }
  idfc-first-hello-cashback:
    min_deposit_inr: 10000
    base: { paid_by: card }
  idfc-first-indigo:
    milestones:
      100000: { recurrence: once, units: 3000 }
    welcome: { units: 5000 }
  idfc-first-lic-select:
    rules:
      lic-insurance-premium: { at_merchants: [lic] }
  idfc-first-mayura:
    welcome: { units: 12000 }
  idfc-first-millennia:
    rules:
      incremental-monthly-above-20k: { covers: all, above_spend_inr: 20000, cycle: monthly }
    welcome: { value_inr: 500, spend_inr: 1 }
  idfc-first-power:
    rules:
      hpcl-fuel-via-hp-pay: { rate_pct: 4, at_merchants: [hp-pay] }
  idfc-first-power-plus:
    rules:
      hpcl-fuel-via-hp-pay: { rate_pct: 5, at_merchants: [hp-pay] }
    welcome: { value_inr: 750, spend_inr: 5000, months: 3 }
  idfc-first-secured-rupay:
    min_deposit_inr: 5000
    rules:
      upi-via-idfc-app: { counted: false }
  idfc-first-select:
    rules:
      incremental-monthly-above-20k: { covers: all, above_spend_inr: 20000, cycle: monthly }
    welcome: { value_inr: 500, spend_inr: 15000, months: 3 }
  idfc-first-swyp:
    rules:
      incremental-monthly-above-20k: { covers: all, above_spend_inr: 20000, cycle: monthly }
  idfc-first-wealth:
    rules:
      incremental-monthly-above-20k: { covers: all, above_spend_inr: 20000, cycle: monthly }
  idfc-first-wow:
    min_deposit_inr: 20000
  indusind-iconia:
    welcome: { value_inr: 3000 }
  indusind-jio-bp-mobility:
    rules:
      jio-bp-fuel: { at_merchants: [reliance-bp] }
    milestones:
      4000: { counted: false }
  indusind-samman:
    audience: government
  kotak-811-dreamdifferent:
    secured: true
    added_rules:
      - category: utilities
        covers: [utilities]
        paid_by: both
        cap_per_cycle: 35000
        cap_unit: spend-inr
        cycle: statement
    milestones:
      125000: { months: 6 }
    welcome: { units: 500, spend_inr: 3000 }
  kotak-air:
    rules:
      flight-hotel-via-unbox: { at_merchants: [kotak-unbox], past_cap: base }
    welcome: { units: 1000, spend_inr: 1 }
  kotak-air-plus:
    rules:
      flight-hotel-via-unbox: { at_merchants: [kotak-unbox] }
  kotak-air-plus-prime:
    rules:
      flight-hotel-via-unbox: { at_merchants: [kotak-unbox] }
  kotak-cashback-plus:
    rules:
      online-food-grocery-entertainment:
        at_merchants:
          [swiggy, zomato, bigbasket, blinkit, instamart, zepto, bookmyshow, netflix, hotstar]
        cap_group: categories
      fuel: { cap_group: categories }
  kotak-cashback-plus-prime:
    rules:
      online-food-grocery-entertainment:
        at_merchants:
          [swiggy, zomato, bigbasket, blinkit, instamart, zepto, bookmyshow, netflix, hotstar]
        cap_group: categories
      fuel: { cap_group: categories }
  kotak-indianoil-kotak:
    rules:
      grocery-dining: { covers: [groceries, dining] }
    welcome: { units: 1000, spend_inr: 500 }
  kotak-indigo:
    milestones:
      all: { units: 4000 }
    welcome: { units: 2500 }
  kotak-indigo-xl:
    milestones:
      all: { units: 4000 }
    welcome: { units: 2500 }
  kotak-league-platinum:
    rules:
      high-annual-spend:
        covers:
          [
            online,
            groceries,
            dining,
            travel,
            entertainment,
            international,
            education,
            government,
            other,
          ]
        above_spend_inr: 200000
        cycle: annual
    added_rules:
      - category: utilities
        covers: [utilities]
        cap_per_cycle: 35000
        cap_unit: spend-inr
        cycle: statement
  kotak-pvr-inox:
    redemption_brand: PVR INOX
  kotak-upi-rupay:
    added_rules:
      - category: utilities
        covers: [utilities]
        paid_by: both
        cap_per_cycle: 35000
        cap_unit: spend-inr
        cycle: statement
  kotak-white:
    base: { rate_pct: 0 }
    note: Rewards come only from spending milestones. We count the one whose threshold is known.
    welcome: { value_inr: 1500, spend_inr: 30000, months: 2 }
  kotak-white-reserve:
    welcome: { units: 3000 }
  kotak-zen-signature:
    rules:
      shopping: { counted: false }
    added_rules:
      - category: utilities
        covers: [utilities]
        cap_per_cycle: 50000
        cap_unit: spend-inr
        cycle: statement
      - category: education-and-insurance
        covers: [education, insurance]
        cap_per_cycle: 70000
        cap_unit: spend-inr
        cycle: statement
  kvb-honour:
    welcome: { units: 700, spend_inr: 1 }
  pnb-rupay-select:
    waiver_spend_inr: 4
    note: The annual fee is waived only if you make a purchase in every quarter.
  rbl-icon:
    rules:
      weekend-dining-international: { category: international, covers: [international] }
    milestones:
      all: { counted: false }
    welcome: { units: 20000 }
  rbl-platinum-maxima-plus:
    welcome: { units: 10000 }
  rbl-world-safari:
    welcome: { value_inr: 3000 }
  sbi-air-india-platinum:
    welcome: { units: 5000 }
  sbi-apollo:
    rules:
      apollo-services: { at_merchants: [apollo-24-7, apollo-pharmacy] }
    welcome: { units: 500 }
  sbi-apollo-select:
    rules:
      apollo-247-and-apollo-pharmacy:
        at_merchants: [apollo-24-7, apollo-pharmacy]
        past_cap: base
      dining-movies-entertainment-travel: { past_cap: base }
    milestones:
      600000: { counted: false }
    welcome: { value_inr: 1500 }
  sbi-bpcl:
    excludes: [fuel]
    welcome: { units: 2000 }
  sbi-bpcl-octane:
    welcome: { units: 6000 }
  sbi-cashback:
    rules:
      online-spend:
        covers: [online]
        at_merchants: [swiggy, zomato, bigbasket, blinkit, instamart, zepto]
  sbi-doctors:
    audience: profession
    note: For doctors.
    rules:
      medical-supplies-travel-international: { past_cap: base }
    welcome: { value_inr: 1500 }
  sbi-doctors-ima:
    audience: profession
    note: For doctors.
    rules:
      medical-supplies-travel-international: { past_cap: base }
    welcome: { value_inr: 1500 }
  sbi-elite:
    welcome: { value_inr: 5000 }
  sbi-elite-advantage:
    welcome: { value_inr: 5000 }
  sbi-elite-business:
    audience: business
    welcome: { value_inr: 5000 }
  sbi-flipkart:
    rules:
      preferred-select-merchants: { counted: false }
    welcome: { value_inr: 250 }
  sbi-indigo:
    milestones:
      all: { units: 2500 }
    welcome: { units: 2500, spend_inr: 1 }
  sbi-indigo-elite:
    milestones:
      all: { units: 6000 }
    welcome: { units: 5000, spend_inr: 1 }
  sbi-irctc-platinum:
    milestones:
      0: { recurrence: renewal }
    welcome: { units: 350, spend_inr: 500, months: 2 }
  sbi-irctc-premier:
    rules:
      dining-utilities: { covers: [dining] }
    milestones:
      all: { covers: [travel] }
    welcome: { units: 1500 }
  sbi-krisflyer:
    rules:
      singapore-airlines-group: { at_merchants: [singapore-airlines] }
  sbi-krisflyer-apex:
    rules:
      singapore-airlines-group: { at_merchants: [singapore-airlines] }
  sbi-landmark:
    welcome: { units: 2000 }
  sbi-landmark-prime:
    welcome: { units: 12000 }
  sbi-landmark-select:
    welcome: { units: 6000 }
  sbi-miles:
    welcome: { units: 1500, spend_inr: 30000, months: 2 }
  sbi-miles-elite:
    welcome: { units: 5000, spend_inr: 100000, months: 2 }
  sbi-miles-prime:
    welcome: { units: 3000, spend_inr: 60000, months: 2 }
  sbi-paytm:
    rules:
      paytm-travel: { at_merchants: [paytm-app] }
  sbi-phonepe-purple:
    welcome: { value_inr: 500 }
  sbi-phonepe-select-black:
    welcome: { value_inr: 1500 }
  sbi-prime:
    welcome: { value_inr: 3000 }
  sbi-prime-advantage:
    rules:
      utility-standing-instructions: { counted: false }
    welcome: { value_inr: 3000 }
  sbi-prime-business:
    audience: business
    welcome: { value_inr: 3000 }
  sbi-reliance:
    welcome: { value_inr: 500 }
  sbi-reliance-prime:
    welcome: { value_inr: 3000 }
  sbi-shaurya:
    audience: defence
    welcome: { units: 1000 }
  sbi-shaurya-select:
    audience: defence
  sbi-simplyclick:
    rules:
      online-other: { past_cap: base }
    milestones:
      all: { covers: [online] }
    welcome: { value_inr: 500 }
  sbi-simplyclick-advantage:
    milestones:
      all: { covers: [online] }
    welcome: { value_inr: 500 }
  sbi-simplysave:
    rules:
      dining-movies-grocery-departmental: { past_cap: base }
    welcome: { units: 2000, spend_inr: 2000, months: 2 }
  sbi-simplysave-advantage:
    welcome: { units: 2000, spend_inr: 2000, months: 2 }
  sbi-tata-neu-infinity:
    rules:
      tata-neu-select-categories: { counted: false }
    added_rules:
      - { category: groceries, covers: [groceries], cap_per_cycle: 2000, cycle: monthly }
      - { category: utilities, covers: [utilities], cap_per_cycle: 2000, cycle: monthly }
      - { category: upi, covers: all, paid_by: upi, cap_per_cycle: 500, cycle: monthly }
    welcome: { units: 1499 }
  sbi-tata-neu-plus:
    rules:
      tata-neu-select-categories: { counted: false }
    added_rules:
      - { category: upi, covers: all, paid_by: upi, cap_per_cycle: 500, cycle: monthly }
    welcome: { units: 499 }
  sbi-titan:
    welcome: { units: 12000 }
  sbi-unnati:
    min_deposit_inr: 25000
    note: The annual fee starts in the fifth year. Our yearly figure includes it.
  slice-slice-rupay:
    rules:
      upi-spend: { covers: all, paid_by: upi }
  south-indian-sib-platinum:
    welcome: { value_inr: 3000 }
  standard-chartered-digismart:
    joining_fee_inr: 588
    note: The fee is charged monthly, at ₹49 plus GST.
  standard-chartered-easemytrip:
    rules:
      travel-bookings:
        at_merchants: [air-india-direct, indigo-web, spicejet, marriott-direct]
  standard-chartered-manhattan:
    note: The bank offers 5% at supermarkets, up to a monthly cap that we do not know. We count a lower rate.
  standard-chartered-priority-visa-infinite:
    audience: existing_customers
  standard-chartered-rewards:
    rules:
      retail-spend: { counted: false }
      retail-bonus: { covers: [online, other], above_spend_inr: 20000 }
    added_rules:
      - category: non-retail
        covers: [utilities, education, government]
        effective_rate: 1
  standard-chartered-smart:
    base: { cap_per_cycle: 500, cap_unit: cashback-inr, cycle: monthly }
  standard-chartered-super-value-titanium:
    rules:
      fuel: { rate_pct: 5 }
      utilities: { rate_pct: 5 }
      telephone: { rate_pct: 5 }
  standard-chartered-ultimate:
    rules:
      duty-free: { counted: false }
    welcome: { value_inr: 6000 }
  union-rupay-select:
    note: The fees are estimates. The bank does not state them on its card page.
  yes-anq-phi:
    base: { effective_rate: 2 }
    note: The advertised 24 points for ₹200 is an unconfirmed headline rate. We count this bank’s usual 2 points.
  yes-essence:
    rules:
      online-lifestyle: { counted: false }
    welcome: { value_inr: 1000 }
  yes-finbooster:
    rules:
      online-dining: { at_merchants: [swiggy, zomato] }
  yes-klick:
    base: { paid_by: card }
  yes-marquee:
    welcome: { value_inr: 12500 }
  yes-paisabazaar:
    rules:
      dining-travel:
        at_merchants: [mmt, cleartrip, yatra, easemytrip, ixigo, air-india-direct, indigo-web]
        past_cap: base
  yes-paisabazaar-rupay:
    base: { paid_by: card }
    rules:
      dining-travel:
        at_merchants: [mmt, cleartrip, yatra, easemytrip, ixigo, air-india-direct, indigo-web]
        past_cap: base
  yes-prosperity-cashback:
    welcome: { value_inr: 250, spend_inr: 1 }
  yes-prosperity-cashback-plus:
    welcome: { value_inr: 250, spend_inr: 1 }
  yes-reserv:
    base: { paid_by: card }
