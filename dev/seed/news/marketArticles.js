export const MARKET_ARTICLES = [
  {
    id: 'asian-markets-rise',
    ageInDays: 1,
    illustration: 'harbour',
    en: [
      'Asian markets rise as exports recover',
      'Shares across Asia rose for a third week after Korea and Taiwan reported stronger export orders. Hong Kong took part in the rally, led by technology and insurance companies.',
      '<h2>What moved the market</h2><ul><li>Chipmakers raised their sales forecasts.</li><li>A softer US dollar drew money back to the region.</li><li>Property shares lagged as home sales stayed slow.</li></ul>',
      '<h2>What it means for you</h2>',
      'A few good weeks say little about the next twenty years. Choose your funds by the time that you have until retirement. The <a href="https://www.banyan.example/guides/choosing-funds">guide to choosing funds</a> explains how.',
    ],
    zh: [
      '出口回暖，亞洲股市上揚',
      '韓國及台灣的出口訂單轉強，帶動亞洲股市連升三周。港股亦跟隨上升，由科技股及保險股領漲。',
      '<h2>市場焦點</h2><ul><li>晶片製造商上調銷售預測。</li><li>美元轉弱，資金回流區內。</li><li>樓市成交淡靜，地產股表現落後。</li></ul>',
      '<h2>對你有何影響</h2>',
      '數周的升市並不能預示未來二十年的表現。選擇基金時，應以距離退休的年期為依歸，詳情可參閱<a href="https://www.banyan.example/guides/choosing-funds">基金選擇指南</a>。',
    ],
  },
  {
    id: 'rates-and-bond-funds',
    ageInDays: 6,
    illustration: 'bars',
    en: [
      'What lower rates mean for bond funds',
      'When interest rates fall, existing bonds that pay the older, higher rate become more valuable. The longer a fund’s duration, the more its price moves.',
      '<table><tr><th>Duration</th><th>Rates fall 1 point</th><th>Rates rise 1 point</th></tr><tr><td>2 years</td><td>About +2%</td><td>About −2%</td></tr><tr><td>7 years</td><td>About +7%</td><td>About −7%</td></tr></table>',
      'The gain comes only once. Afterwards, the fund reinvests at the lower rate, so its income gradually declines.',
    ],
    zh: [
      '減息對債券基金有何影響',
      '利率下跌時，票息較高的現有債券會升值。基金的存續期越長，價格的變動便越大。',
      '<table><tr><th>存續期</th><th>利率下跌1厘</th><th>利率上升1厘</th></tr><tr><td>2年</td><td>約+2%</td><td>約−2%</td></tr><tr><td>7年</td><td>約+7%</td><td>約−7%</td></tr></table>',
      '這種升幅只屬一次性。其後基金須以較低息率再投資，利息收入會逐步減少。',
    ],
  },
  {
    id: 'us-earnings',
    ageInDays: 10,
    illustration: 'trend',
    en: [
      'US profit growth spreads beyond technology',
      'Banks, manufacturers and healthcare companies all reported higher profits last quarter, easing concern that the market depends on a handful of large firms.',
      'Share prices already reflect much of the good news, which leaves less room for disappointment.',
    ],
    zh: [
      '美企盈利增長不再只靠科技股',
      '銀行、製造業及醫療企業上季盈利全線上升，紓緩了市場過度依賴少數大型企業的憂慮。',
      '不過股價已反映不少利好消息，業績一旦遜於預期，波動或會加劇。',
    ],
  },
  {
    id: 'manager-interview',
    ageInDays: 15,
    en: [
      'Five minutes with our Asian equity manager',
      'Helen Kwok has managed Asian portfolios through three market cycles. We asked what she looks for in a company.',
      '<blockquote>I want a business that can pay its dividend from cash flow in a bad year. The good years take care of themselves.</blockquote>',
      'Her team holds each company for five years on average.',
    ],
  },
  {
    id: 'monthly-investing',
    ageInDays: 21,
    illustration: 'savings',
    en: [
      'Why a falling market buys you more units',
      'A contribution of HK$3,000 buys 150 units at HK$20, and 200 units at HK$15. Because you invest every month, you buy more when prices are low.',
      'This does not guarantee a profit, but it means that you never have to guess the right moment.',
    ],
    zh: [
      '跌市時，供款可買入更多單位',
      '同樣是3,000港元供款，單位價格為20港元時可買入150個單位，15港元時則可買入200個。每月定期供款，低位自然買得更多。',
      '平均成本法不保證獲利，卻讓你無須捕捉入市時機。',
    ],
  },
  {
    id: 'hong-kong-listings',
    ageInDays: 27,
    en: [
      'New listings lift Hong Kong turnover',
      'Daily turnover reached a two-year high as consumer and biotechnology companies came to market.',
      'Index funds buy a new share only once it joins their index, so these listings will reach members’ portfolios gradually.',
    ],
    zh: [
      '新股上市帶動港股成交',
      '多家消費及生物科技企業來港上市，每日成交額升至兩年高位。',
      '指數基金只會在新股納入指數後才買入，因此對成員投資組合的影響將逐步浮現。',
    ],
  },
  {
    id: 'diversification',
    ageInDays: 34,
    illustration: 'allocation',
    en: [
      'Are your savings too close to home?',
      'Your salary and your home may both depend on Hong Kong’s economy. If your MPF does too, one downturn can affect all three.',
      'Global and mixed assets funds spread that risk. Each fund’s factsheet shows where it invests.',
    ],
    zh: [
      '你的儲蓄是否過於集中本地？',
      '你的收入和物業或已與香港經濟息息相關。若強積金亦集中於本地，一次經濟逆轉便可能同時影響三者。',
      '環球基金及混合資產基金有助分散風險，各基金的投資地區可參閱基金便覽。',
    ],
  },
  {
    id: 'european-inflation',
    ageInDays: 41,
    en: [
      'European shares steady as inflation cools',
      'Lower energy bills brought inflation closer to target, and retailers reported firmer spending.',
      'A weaker euro reduced the gains for investors who measure their returns in Hong Kong dollars.',
    ],
    zh: [
      '通脹降溫，歐洲股市靠穩',
      '能源開支回落，令通脹更接近目標水平，零售商亦表示消費轉強。',
      '不過歐元偏軟，抵銷了部分以港元計算的升幅。',
    ],
  },
  {
    id: 'green-bonds',
    ageInDays: 49,
    en: [
      'How green bonds put savings to work',
      'A green bond finances named projects, such as railways or efficient buildings, and its issuer reports how the money is spent.',
      'It carries the same interest rate and credit risks as the issuer’s other bonds.',
    ],
    zh: [
      '綠色債券如何運用你的儲蓄',
      '綠色債券為鐵路、節能建築等指定項目融資，發行人須匯報資金用途。',
      '其利率風險及信貸風險，與同一發行人的其他債券無異。',
    ],
  },
  {
    id: 'quarterly-review',
    ageInDays: 57,
    illustration: 'trend',
    en: [
      'Quarterly review: shares ahead of bonds',
      'Equity funds led last quarter as company profits beat forecasts. Bond funds earned their interest, with little change in price.',
      'Mixed assets funds sold some shares to return to their target weights.',
    ],
    zh: [
      '季度回顧：股票跑贏債券',
      '企業盈利勝於預期，股票基金上季表現領先。債券基金價格變動不大，回報主要來自利息。',
      '混合資產基金已減持部分股票，使比重回復至目標水平。',
    ],
  },
  {
    id: 'currency-peg',
    ageInDays: 66,
    en: [
      'How the currency peg shapes your returns',
      'The Hong Kong dollar trades in a narrow band against the US dollar, so US holdings carry little currency risk for members.',
      'Holdings in yen, euros or renminbi can gain or lose value even when their local prices stand still.',
    ],
  },
  {
    id: 'inflation-and-cash',
    ageInDays: 75,
    illustration: 'bars',
    en: [
      'Inflation: the cost of staying in cash',
      'At 2.5% inflation, prices double in about 28 years. Savings that earn less than that buy a little less each year.',
      'A conservative fund can suit money that you will need soon, but may fall behind over a whole career.',
    ],
    zh: [
      '通脹：持有現金的代價',
      '若通脹率為2.5%，物價約28年便會上升一倍。儲蓄回報追不上通脹，購買力便會逐年下降。',
      '保守基金或適合短期內需要動用的資金，但長遠回報可能落後。',
    ],
  },
  {
    id: 'mainland-consumers',
    ageInDays: 84,
    en: [
      'Mainland consumers spend more on services',
      'Travel and dining grew faster than retail sales, while demand for large household goods stayed weak.',
      'Greater China funds with more internet and leisure companies benefited most.',
    ],
    zh: [
      '內地服務消費增長加快',
      '旅遊及餐飲的增長快於整體零售，大型家品的需求則仍然疲弱。',
      '較多持有互聯網及休閒消費股的大中華基金最為受惠。',
    ],
  },
  {
    id: 'market-volatility',
    ageInDays: 93,
    en: [
      'Three questions for a volatile week',
      'Before you switch funds after a sharp fall, ask yourself:',
      '<ol><li>Has my retirement date changed?</li><li>Will I need this money within five years?</li><li>How will I decide when to switch back?</li></ol>',
    ],
    zh: [
      '市況波動時的三個問題',
      '在急跌後轉換基金之前，不妨先問自己：',
      '<ol><li>我的退休日期有改變嗎？</li><li>我在五年內需要動用這筆錢嗎？</li><li>我會如何決定何時轉回？</li></ol>',
    ],
  },
  {
    id: 'healthcare-demand',
    ageInDays: 102,
    en: [
      'Ageing populations support healthcare demand',
      'Longer lives mean more spending on medicines, devices and care, whatever the economic cycle.',
      'A fund that invests in one sector still moves more than the wider market, especially when drug pricing rules change.',
    ],
    zh: [
      '人口老化支持醫療需求',
      '人均壽命延長，不論經濟周期如何，藥物、醫療器材及護理開支均持續增加。',
      '不過單一行業基金的波幅仍高於大市，藥價政策改變時尤甚。',
    ],
  },
];
