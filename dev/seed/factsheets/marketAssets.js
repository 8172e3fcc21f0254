/**
 * What each market of a fund's `priceModel` holds, as `[English name, Chinese name, percent]`.
 * The issuers are fictional.
 */
export const MARKET_ASSETS = {
  globalEquity: {
    assetClass: ['Overseas equities', '海外股票'],
    sectors: [
      ['Technology', '科技', 27],
      ['Financials', '金融', 21],
      ['Consumer', '消費', 19],
      ['Industrials', '工業', 17],
      ['Healthcare', '醫療保健', 14],
    ],
    securities: [
      ['Northlake Technologies', '北湖科技', 5.2],
      ['Corvane Systems', '科雲系統', 4.6],
      ['Altamira Holdings', '奧達控股', 3.9],
      ['Brightwater Laboratories', '明川實驗室', 3.2],
      ['Halden Group', '海登集團', 2.7],
      ['Verrano Brands', '維蘭品牌', 2.3],
      ['Ostrava Precision', '奧特精密', 2],
      ['Kestrel Devices', '紅隼儀器', 1.7],
      ['Marlowe Sciences', '馬洛科學', 1.4],
      ['Tessaly International', '泰思國際', 1.2],
    ],
  },
  hongKongEquity: {
    assetClass: ['Hong Kong and China equities', '香港及中國股票'],
    sectors: [
      ['Financials', '金融', 32],
      ['Technology', '科技', 26],
      ['Consumer', '消費', 17],
      ['Property', '地產', 13],
      ['Utilities', '公用事業', 10],
    ],
    securities: [
      ['Pearl Delta Bank', '珠灣銀行', 8.4],
      ['Jade Cloud Holdings', '翠雲控股', 7.6],
      ['Harbour Light Insurance', '港光保險', 6.1],
      ['Red Sail Commerce', '紅帆商貿', 5.2],
      ['Nine Peaks Properties', '九峰地產', 4.1],
      ['Southern Lantern Telecom', '南燈電訊', 3.5],
      ['Bauhinia Bay Power', '紫荊灣電力', 2.9],
      ['Silver Heron Motors', '銀鷺汽車', 2.5],
      ['Eastern Tide Logistics', '東潮物流', 2.1],
      ['Camphor Hill Foods', '樟嶺食品', 1.8],
    ],
  },
  bond: {
    assetClass: ['Bonds', '債券'],
    sectors: [
      ['Government bonds', '政府債券', 54],
      ['Corporate bonds', '企業債券', 31],
      ['Supranational bonds', '超國家機構債券', 13],
    ],
    securities: [
      ['Government bond 3.25%, 10-year', '政府債券 3.25%（10年期）', 4.8],
      ['Government bond 2.75%, 5-year', '政府債券 2.75%（5年期）', 4.1],
      ['Government bond 3.75%, 20-year', '政府債券 3.75%（20年期）', 3.4],
      ['Pacific Rim Development Bank 3.00%', '環太平洋開發銀行 3.00%', 2.9],
      ['Government bond 2.50%, 3-year', '政府債券 2.50%（3年期）', 2.5],
      ['Pearl Delta Bank 4.10%', '珠灣銀行 4.10%', 2.1],
      ['Bauhinia Bay Power 3.60%', '紫荊灣電力 3.60%', 1.8],
      ['Halden Group 4.25%', '海登集團 4.25%', 1.6],
      ['Southern Lantern Telecom 3.90%', '南燈電訊 3.90%', 1.4],
      ['Nine Peaks Properties 4.50%', '九峰地產 4.50%', 1.2],
    ],
  },
  cash: {
    assetClass: ['Deposits', '存款'],
    sectors: [
      ['Time deposits', '定期存款', 63],
      ['Certificates of deposit', '存款證', 23],
      ['Short-term bills', '短期票據', 12],
    ],
    securities: [
      ['Pearl Delta Bank, 3-month deposit', '珠灣銀行3個月存款', 8.8],
      ['Victoria Strait Bank, 3-month deposit', '維峽銀行3個月存款', 8.1],
      ['Golden Junk Bank, 1-month deposit', '金舟銀行1個月存款', 7.3],
      ['Government bill, 91-day', '政府票據（91日）', 6.4],
      ['Lion Ridge Bank, 6-month deposit', '獅嶺銀行6個月存款', 5.7],
      ['Government bill, 182-day', '政府票據（182日）', 4.9],
      ['Cotton Tree Bank, 1-month deposit', '紅棉銀行1個月存款', 4.2],
      ['Lion Ridge Bank, certificate of deposit', '獅嶺銀行存款證', 3.6],
      ['Cotton Tree Bank, certificate of deposit', '紅棉銀行存款證', 3.1],
      ['Golden Junk Bank, certificate of deposit', '金舟銀行存款證', 2.4],
    ],
  },
};
