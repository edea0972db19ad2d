import { defineMessages } from '../defineMessages';

export const about = defineMessages({
  en: {
    title: 'About',
    version: 'Version',
    contact: 'Contact us',
    contactDetail: 'Questions, corrections and reports',
    linkFailed: 'Couldn’t open the link.',
    privacy: {
      title: 'Privacy',
      detail: 'What leaves this phone',
      heading: 'Your log stays with you',
      summary:
        'There is no account and no advertising, and we collect no usage data. This is everything that leaves your phone.',
      publishing: {
        title: 'When you publish a bowl',
        sent: 'Anyone can see your nickname, the shop, the time, the call, the noodle amount and the first photo, without its location data.',
        neverSent: 'Notes, scores, ratings, prices and your other photos are never sent.',
        removal:
          'A post leaves the timeline at midnight in Japan, and our server after 30 days. Unpublishing or deleting the bowl erases it sooner.',
      },
      timeline: {
        title: 'When you use the timeline',
        address: 'Our server sees your IP address and uses it to limit abuse.',
        identity:
          'Publishing or reporting sends a random ID made by this app. It ties your posts and reports together, but not to your name or phone number. Our server keeps a scrambled form of it indefinitely.',
      },
      map: {
        title: 'When you look for shops',
        google:
          'The map comes from Google Maps. Google receives your IP address, the area you view, and device and usage data under its own privacy policy.',
        location:
          'If you allow it, your location sorts shops and places you on the map. It never goes to our server, but Google sees that you loaded that area.',
        links: 'Links open in another app or site, which has its own policy.',
      },
      files: {
        title: 'When you export or back up',
        shared:
          'CSV files, backups and signboard images go only where you send them. They are not encrypted.',
        systemBackup: 'Your phone’s own backup, such as iCloud, may include this app’s data.',
      },
    },
    credits: {
      title: 'Credits',
      detail: 'Shop data and fonts',
      heading: 'Thanks to fellow fans',
      summary: 'The shop list was compiled in January 2027 from public fan lists and articles.',
      shopData: 'Main sources of shop data',
      accuracy:
        'Readings, English names and lineage groups were labelled by an AI model. Lineage follows fan accounts and is not official.',
      fonts: 'Fonts and icons',
    },
  },
  ja: {
    title: 'このアプリについて',
    version: 'バージョン',
    contact: 'お問い合わせ',
    contactDetail: 'ご質問・店舗情報の訂正・通報',
    linkFailed: 'リンクを開けませんでした。',
    privacy: {
      title: 'プライバシー',
      detail: '端末の外に送られる情報',
      heading: '記録はあなたの手元に',
      summary:
        'アカウント登録も広告もなく、運営が利用状況を集めることもありません。端末の外に送られる情報は、次のものだけです。',
      publishing: {
        title: '一杯を公開するとき',
        sent: 'ニックネーム、店舗、着丼時刻、コール、麺量、1枚目の写真（位置情報は削除済み）を、誰でも見られるようになります。',
        neverSent: 'メモ、点数、評価、価格、2枚目以降の写真は送信しません。',
        removal:
          '投稿は日本時間の0時にタイムラインから消え、30日後にサーバーから消去されます。公開をやめるか記録を削除すれば、それより早く消去できます。',
      },
      timeline: {
        title: 'タイムラインを使うとき',
        address: 'サーバーにIPアドレスが伝わり、不正利用の制限に使われます。',
        identity:
          '公開や通報では、アプリが作ったランダムなIDを送信します。同じ人の投稿や通報だとわかりますが、氏名や電話番号とは結びつきません。IDは元に戻せない形に変換し、期限なく保管します。',
      },
      map: {
        title: '店舗を探すとき',
        google:
          '地図はGoogle マップを使っています。IPアドレス、表示した範囲、端末と利用状況の情報がGoogleに送られ、Googleのプライバシーポリシーに沿って扱われます。',
        location:
          '許可した場合、現在地を店舗の並べ替えと地図表示に使います。運営のサーバーには送りませんが、その周辺の地図を読み込んだことはGoogleに伝わります。',
        links: 'リンク先のアプリやサイトには、それぞれのポリシーが適用されます。',
      },
      files: {
        title: '書き出し・バックアップのとき',
        shared:
          'CSV、バックアップ、看板画像は、あなたが選んだ先にだけ送られます。暗号化はされません。',
        systemBackup: 'iCloudなど端末自体のバックアップに、アプリのデータが入る場合があります。',
      },
    },
    credits: {
      title: 'クレジット',
      detail: '店舗データとフォント',
      heading: 'ファンの皆さんに感謝',
      summary: '店舗一覧は、ファンの公開リストや記事をもとに2027年1月にまとめました。',
      shopData: '店舗データの主な出典',
      accuracy:
        '読みがな、英語名、系統の分類はAIモデルが付けたものです。系譜はファンの情報にもとづくもので、公式ではありません。',
      fonts: 'フォントとアイコン',
    },
  },
});
