export const PROVIDER_ARTICLES = [
  {
    id: 'text-message-scams',
    ageInDays: 3,
    illustration: 'shield',
    en: [
      'Beware of text messages posing as Banyan MPF',
      'Some members have received messages claiming that their account is frozen. These messages are not from us.',
      '<h2>How to stay safe</h2><ul><li>Never share your password or one-time code.</li><li>Sign in from this app, not from a link in a text message.</li><li>If you have entered your details elsewhere, reset your password at once.</li></ul>',
      'Report anything suspicious to <a href="mailto:security@banyan.example">security@banyan.example</a>.',
    ],
    zh: [
      '慎防冒認榕樹強積金的短訊',
      '有成員收到聲稱帳戶已被凍結的短訊，該等短訊並非由我們發出。',
      '<h2>如何保障自己</h2><ul><li>切勿向他人透露密碼或一次性密碼。</li><li>請經本應用程式登入，切勿使用短訊內的連結。</li><li>如曾在其他網站輸入資料，請立即重設密碼。</li></ul>',
      '如有懷疑，請電郵至 <a href="mailto:security@banyan.example">security@banyan.example</a>。',
    ],
  },
  {
    id: 'new-seminars',
    ageInDays: 8,
    en: [
      'New investment seminars open for registration',
      'Our next sessions cover the market outlook, the Default Investment Strategy and planning for retirement, in person and online.',
      'Seminars are free for members. Sign in and choose Seminars to reserve a seat.',
    ],
    zh: [
      '新一輪投資講座現正接受登記',
      '講座涵蓋市場展望、預設投資策略及退休規劃，設有實體及網上場次。',
      '成員可免費參加，登入後選擇「講座」即可留座。',
    ],
  },
  {
    id: 'tax-deductible-contributions',
    ageInDays: 13,
    illustration: 'savings',
    en: [
      'Save for retirement and reduce your tax',
      'Tax deductible voluntary contributions can reduce your taxable income by up to HK$60,000 a year. The limit is shared with qualifying deferred annuity premiums.',
      'Contribute by 31 March to count towards that year of assessment. The money is normally preserved until you are 65.',
    ],
    zh: [
      '為退休儲蓄，同時節省稅款',
      '可扣稅自願性供款每年最多可扣除60,000港元應課稅入息，此上限與合資格延期年金保費合併計算。',
      '於3月31日或之前供款，即可計入該課稅年度。有關款項一般須保存至65歲。',
    ],
  },
  {
    id: 'latest-factsheets',
    ageInDays: 18,
    en: [
      'Three things to check in a fund factsheet',
      'Start with the risk class, the fund expense ratio and the top ten holdings. Together they show how much a fund can move, what it costs and what you own.',
      'Choose Factsheets on Home to read any edition, or save a copy to read offline.',
    ],
    zh: [
      '閱讀基金便覽的三個重點',
      '先看風險級別、基金開支比率及十大投資項目，便可掌握基金的波幅、收費及所持資產。',
      '在主頁選擇「基金便覽」即可閱讀各期便覽，亦可儲存以供離線閱讀。',
    ],
  },
  {
    id: 'dealing-cutoff',
    ageInDays: 24,
    en: [
      'When is your fund switch dealt?',
      'An instruction that reaches us before 4:00 pm on a business day is dealt at that day’s prices. A later one is dealt on the next business day.',
      'Prices are calculated after markets close, so they are not known when you submit.',
    ],
    zh: [
      '基金轉換指示何時處理？',
      '於工作日下午4時前收到的指示，會按當日價格處理；其後收到的則於下一個工作日處理。',
      '基金價格於收市後才計算，因此提交指示時無法得知成交價。',
    ],
  },
  {
    id: 'default-strategy',
    ageInDays: 31,
    en: [
      'Turning 50 on the Default Investment Strategy',
      'From age 50, part of your savings moves each year from the Core Accumulation Fund to the Age 65 Plus Fund. The move is complete at 64.',
      'Your share of higher risk assets falls from about 60% to about 20%. You do not need to do anything.',
    ],
    zh: [
      '預設投資策略：50歲後的安排',
      '由50歲起，你的部分累算權益每年會由核心累積基金轉至65歲後基金，直至64歲完成。',
      '較高風險資產的比重會由約60%降至約20%，你無須辦理任何手續。',
    ],
  },
  {
    id: 'changing-jobs',
    ageInDays: 38,
    en: [
      'Changing jobs? Keep track of your MPF',
      'Each job can leave behind another personal account. Fewer accounts make it easier to see your total and manage one investment mix.',
      'Before you transfer, check the terms of any guaranteed fund, since leaving early can forfeit the guarantee.',
    ],
    zh: [
      '轉工時，別忘記管理強積金',
      '每次轉工都可能多留下一個個人帳戶。整合帳戶後，查閱總結餘及管理投資組合都更方便。',
      '轉移前請先查閱保證基金的條款，提早轉出或會喪失保證。',
    ],
  },
  {
    id: 'stewardship-report',
    ageInDays: 45,
    en: [
      'Our stewardship report: how we voted',
      'Our managers voted at more than 1,200 company meetings last year, and opposed management on about one resolution in nine.',
      'Board independence and executive pay were the most common reasons.',
    ],
  },
  {
    id: 'service-centre-hours',
    ageInDays: 53,
    illustration: 'harbour',
    en: [
      'Central service centre now opens on Saturdays',
      'You can now visit us from 9:00 am to 1:00 pm on Saturdays, except public holidays. Weekday hours are unchanged.',
      'Please bring your identity card if you would like to discuss your account.',
    ],
    zh: [
      '中環客戶中心增設星期六服務',
      '客戶中心現於星期六上午9時至下午1時開放（公眾假期除外），平日服務時間維持不變。',
      '如欲查詢帳戶，請帶同身份證。',
    ],
  },
  {
    id: 'personal-return',
    ageInDays: 61,
    en: [
      'Why your return differs from your fund’s',
      'A fund’s return assumes one investment held for the whole period. Your personal rate of return reflects the date and size of each contribution.',
      'Open Account to see your own figure and how it adds up.',
    ],
    zh: [
      '為何個人回報與基金回報不同？',
      '基金回報假設一筆過投資並持有整段期間，個人回報率則計及每筆供款的日期及金額。',
      '開啟「帳戶」即可查看你的回報率及計算明細。',
    ],
  },
  {
    id: 'bad-weather',
    ageInDays: 70,
    en: [
      'Bad weather arrangements',
      'Our service centres close while typhoon signal No. 8 or above, or a black rainstorm warning, is in force. The app stays available.',
      'If a seminar is cancelled, we notify everyone who registered.',
    ],
    zh: [
      '惡劣天氣安排',
      '八號或以上熱帶氣旋警告信號或黑色暴雨警告信號生效期間，客戶中心暫停服務，應用程式則如常運作。',
      '如講座取消，我們會通知所有已登記的成員。',
    ],
  },
  {
    id: 'contact-details',
    ageInDays: 79,
    en: [
      'Is your mobile number up to date?',
      'We text a one-time code to your mobile when you sign in, and email you the result of each fund switch.',
      'Contact member services before you give up an old number or address.',
    ],
    zh: [
      '你的手機號碼已更新嗎？',
      '登入時，我們會以短訊發送一次性密碼，基金轉換的結果亦會以電郵通知。',
      '停用舊號碼或電郵地址前，請先聯絡成員服務部。',
    ],
  },
  {
    id: 'withdrawal-options',
    ageInDays: 88,
    en: [
      'Your three choices at 65',
      'You can withdraw your benefits in one sum, take them in instalments, or leave them invested. There is no deadline for deciding.',
      'Whatever stays in your account continues to rise and fall with your funds.',
    ],
    zh: [
      '年滿65歲的三個選擇',
      '你可以一筆過提取累算權益、分期提取，或保留在帳戶內繼續投資，作出決定並無期限。',
      '留在帳戶內的權益，價值會繼續隨基金價格升跌。',
    ],
  },
  {
    id: 'checking-contributions',
    ageInDays: 97,
    en: [
      'How to check your employer’s contributions',
      'For monthly paid staff, contributions are generally due by the 10th of the following month. They appear in your transactions once units are issued.',
      'If a month is missing, ask your employer first, then contact us.',
    ],
    zh: [
      '如何核對僱主供款',
      '月薪僱員的供款一般須於下一個月的10日或之前繳交，購入基金單位後便會在交易紀錄中顯示。',
      '如發現欠缺某月供款，請先向僱主查詢，再與我們聯絡。',
    ],
  },
  {
    id: 'benefit-statements',
    ageInDays: 108,
    en: [
      'Reading your annual benefit statement',
      'Your statement lists the year’s contributions, transfers and investment gain or loss, with your opening and closing balances.',
      'Its arrival is a good time to check that your investment direction still suits your plans.',
    ],
    zh: [
      '看懂你的周年權益報表',
      '報表列出全年的供款、轉移及投資收益或虧損，以及期初和期末結餘。',
      '收到報表時，不妨檢視未來供款投資分配是否仍切合你的計劃。',
    ],
  },
];
