/** The text columns of each seeded seminar, by its ID. */
export const TOPICS = {
  'mpf-basics': {
    title_en: 'MPF basics for new members',
    title_zh: '新成員強積金入門',
    description_en:
      'How contributions are calculated, when they reach your account and how to choose your first funds.',
    description_zh: '講解供款如何計算、何時存入帳戶，以及如何選擇首批基金。',
  },
  'account-clinic': {
    title_en: 'Account clinic: ask our advisers',
    title_zh: '帳戶諮詢站：顧問為你解答',
    description_en:
      'A drop-in session over several days. Join at any time with questions about your statement or fund choices.',
    description_zh: '為期數天的網上諮詢，歡迎隨時加入，查詢有關報表或基金選擇的問題。',
  },
  'tax-deductions': {
    title_en: 'Saving tax with voluntary contributions',
    title_zh: '善用可扣稅自願性供款',
    description_en:
      'Who can open a tax deductible voluntary contributions account, how much tax it can save and when the money can be withdrawn.',
    description_zh: '了解誰可開立可扣稅自願性供款帳戶、可節省多少稅款，以及何時可以提取。',
  },
  'market-outlook': {
    title_en: 'Global market outlook',
    title_zh: '環球市場展望',
    description_en:
      'Our investment team reviews the past year in equities and bonds, and explains what interest rates and earnings may mean for your MPF.\n\nThe last 30 minutes are for your questions. Doors open 20 minutes before the start.',
    description_zh:
      '投資團隊回顧過去一年的股票及債券市場，並分析利率和企業盈利對你的強積金有何影響。\n\n最後 30 分鐘為問答環節。會場於開始前 20 分鐘開放。',
  },
  'reading-factsheets': {
    title_en: 'How to read a fund factsheet',
    title_zh: '如何閱讀基金便覽',
    description_en:
      'Risk class, expense ratio and top ten holdings: what each figure tells you, and how to compare two funds.',
    description_zh: '風險級別、基金開支比率及十大投資項目代表甚麼？講座會教你如何比較兩隻基金。',
  },
  'default-strategy': {
    title_en: 'Understanding the Default Investment Strategy',
    title_zh: '認識預設投資策略',
    description_en:
      'How the Core Accumulation Fund and the Age 65 Plus Fund work together, and how risk is reduced automatically from age 50.',
    description_zh: '了解核心累積基金與65歲後基金如何配合，以及由 50 歲起如何自動降低風險。',
  },
  'retirement-after-50': {
    title_en: 'Planning for retirement after 50',
    title_zh: '五十歲後的退休規劃',
    description_en:
      'A small workshop in which you estimate your spending in retirement and draw up a plan for the years that remain.',
    description_zh: '小組工作坊，助你估算退休後的開支，並為退休前的日子訂立計劃。',
  },
  'bond-funds': {
    title_en: 'Bond funds when interest rates change',
    title_zh: '利率變動下的債券基金',
    description_en:
      'Why bond prices move against interest rates, and the part that bond funds play in a retirement portfolio.',
    description_zh: '講解債券價格為何與利率背道而馳，以及債券基金在退休投資組合中的作用。',
  },
  'china-equities': {
    title_en: 'Hong Kong and mainland equities',
    title_zh: '香港及內地股票市場',
    description_en:
      'The sectors that drive our regional equity funds, and the risks of holding one market alone.',
    description_zh: '分析帶動區內股票基金的行業，以及只投資單一市場的風險。',
  },
  'combining-accounts': {
    title_en: 'Changing jobs: combining your personal accounts',
    title_zh: '轉工須知：整合個人帳戶',
    description_en:
      'What happens to your benefits when you leave an employer, and how to bring several accounts together.',
    description_zh: '了解離職後累算權益的處理方法，以及如何整合多個帳戶。',
  },
  'withdrawal-options': {
    title_en: 'Lump sum or instalments: your options at 65',
    title_zh: '一筆過還是分期？65歲的提取選擇',
    description_en:
      'Compare withdrawing at once, withdrawing by instalments and staying invested, with worked examples.',
    description_zh: '以實例比較一筆過提取、分期提取及保留在帳戶內繼續投資。',
  },
};
