customers:
  - name: Maya Okafor
    email: maya@brightline.example
    organization: Brightline Studio
    phone: +1 415 555 0142
  - name: Jonas Lindqvist
    email: jonas@nordljusdesign.example
    organization: Nordljus Design
    phone: +46 8 555 014 20
  - name: Aiko Tanaka
    email: aiko@kumoceramics.example
    organization: Kumo Ceramics
    phone: +81 3 5550 0177
  - name: Rafael Costa
    email: rafael@costa.example
    organization: Costa & Filhos
    phone: +351 21 555 0163
  - name: Leila Haddad
    email: leila@cedarhome.example
    organization: Cedar Home
    phone: +1 313 555 0118
  - name: Camille Moreau
    email: camille@ateliermoreau.example
    organization: Atelier Moreau
    phone: +33 1 99 00 41 27
  - name: Tomás Herrera
    email: tomas@herreratools.example
    organization: Herrera Tools
    phone: +34 91 555 01 84
  - name: 陈静
    email: jing.chen@qinghe.example
    organization: 青禾茶业
  - name: Omar Al-Farsi
    email: omar@daraloud.example
    organization: Dar Al-Oud
    phone: +971 4 555 0139
  - name: Grace Whitfield
    email: grace@whitfieldbooks.example
    organization: Whitfield Books
    phone: +1 614 555 0171
  - name: Henrik Dahl
    email: henrik@fjordoutfitters.example
    organization: Fjord Outfitters
    phone: +47 55 50 01 46
  - name: Nadia Petrova
    email: nadia@lindencandles.example
    organization: Linden Candles
  - name: Ethan Brooks
    email: ethan@mail.example
    phone: +1 206 555 0109
  - name: Ingrid Solberg
    email: ingrid@solbergfarm.example
    organization: Solberg Farm Shop
  - name: Kwame Mensah
    email: kwame@accracycle.example
    organization: Accra Cycle Works
    phone: +233 30 555 0152
  - name: Sofia Rossi
    email: sofia@pasticceriarossi.example
    organization: Pasticceria Rossi
    phone: +39 02 5550 0188
  - name: Lukas Weber
    email: lukas@weberburobedarf.example
    organization: Weber Bürobedarf
    phone: +49 30 23125 410
  - name: Élodie Garnier
    email: elodie@maisongarnier.example
    organization: Maison Garnier
    phone: +33 4 65 71 20 18
  - name: Ben Carter
    email: ben@carterrecords.example
    organization: Carter Records
    phone: +44 20 7946 0321
  - name: Fatima Zahra
    email: fatima@saffrondeli.example
    organization: Saffron Deli
  - name: Oliver Grant
    email: oliver@eastsidefood.example
    organization: Eastside Food Bank
    phone: +44 161 496 0754
  - name: Arjun Mehta
    email: arjun@parcelwise.example
    organization: Parcelwise
    phone: +1 646 555 0133
  - name: Hannah Schmidt
    email: hannah@schmidtoptik.example
    organization: Schmidt Optik
    phone: +49 69 90009 215
  - name: Diego Alvarez
    email: diego@mercadoalvarez.example
    organization: Mercado Alvarez
    phone: +1 512 555 0196
  - name: Chloe Martin
    email: chloe@fernflorists.example
    organization: Fern Florists
    phone: +44 113 496 0208
  - name: Min-jun Park
    email: minjun@haneulstationery.example
    organization: Haneul Stationery
  - name: Isabel Ferreira
    email: isabel@azulejoliving.example
    organization: Azulejo Living
  - name: Yusuf Demir
    email: yusuf@demirtextiles.example
    organization: Demir Textiles
    phone: +90 212 555 01 67
  - name: Zoe Campbell
    email: zoe@mail.example
  - name: Patrick O'Neill
    email: patrick@harbourmarket.example
    organization: Harbour Market
    phone: +353 20 913 0145
  - name: Amara Nwosu
    email: amara@adirecollective.example
    organization: Adire Collective
    phone: +1 404 555 0127
  - name: Freya Jónsdóttir
    email: freya@lopiwool.example
    organization: Lopi Wool
  - name: Mathieu Lefèvre
    email: mathieu@cycleslefevre.example
    organization: Cycles Lefèvre
    phone: +33 4 65 71 88 02
  - name: 王磊
    email: lei.wang@leishi.example
    organization: 磊石户外
  - name: Noah Fischer
    email: noah@mail.example
  - name: Salma Nasser
    email: salma@nasserpharmacy.example
    organization: Nasser Pharmacy
    phone: +962 6 555 0114
  - name: Mia Andersen
    email: mia@vinbaren.example
    organization: Vinbaren
  - name: Viktor Novak
    email: viktor@novaklogistics.example
    organization: Novak Logistics
    phone: +420 255 501 190
  - name: Kenji Watanabe
    email: kenji@naniwasystems.example
    organization: Naniwa Systems
    phone: +81 6 5550 0121
  - name: 林美玲
    email: meiling.lin@meiling.example
    organization: 美玲花艺
tickets:
  - number: 4821
    subject: Charged twice for January
    requester: Maya Okafor
    age: 2m
    assignee: Sam
    status: open
    priority: urgent
    channel: email
    group: Billing
    tags: [vip]
    slaDueIn: 18m
    isUnread: true
    thread:
      - customer: Hi, I see two charges of $49 on my card this month. Could you take a look?
        file: statement.pdf
      - note: '@Sam the second charge was a retry. Safe to refund.'
        author: Priya
      - reply: Sorry about that, Maya. I have refunded the duplicate charge.
      - customer: Thank you! Could you send a credit note too? Our accountant closes the books today.
  - number: 4820
    subject: Checkout is down on our web shop
    requester: Amara Nwosu
    age: 6m
    status: new
    priority: urgent
    channel: web
    group: Technical
    tags: [outage]
    slaDueIn: 24m
    isUnread: true
    thread:
      - customer: Customers get a 502 error as soon as they press Pay. It started about ten minutes ago and we are in the middle of a sale.
  - number: 4819
    subject: Export to CSV stops halfway
    requester: Jonas Lindqvist
    age: 14m
    assignee: Sam
    status: new
    priority: high
    channel: web
    group: Technical
    tags: [bug]
    isUnread: true
    thread:
      - customer: When I export our full product list the file ends at row 5,000. We have about 11,400 products. I tried Chrome and Firefox and got the same result.
  - number: 4818
    subject: Express shipping for Saturday's opening
    requester: Patrick O'Neill
    age: 22m
    assignee: Hana
    status: open
    priority: urgent
    channel: chat
    group: Orders
    tags: [shipping]
    thread:
      - customer: We open on Saturday and the register kit still shows Processing.
      - reply: I have upgraded it to overnight at our cost. You will get the tracking number this afternoon.
  - number: 4817
    subject: Do you ship to Iceland?
    requester: Freya Jónsdóttir
    age: 27m
    status: new
    priority: normal
    channel: web
    isUnread: true
    thread:
      - customer: I would like two label printers in Reykjavík, but Iceland is not in the country list.
  - number: 4816
    subject: API returns 429 at half the documented limit
    requester: Arjun Mehta
    age: 33m
    assignee: Marco
    status: open
    priority: high
    channel: email
    group: Technical
    tags: [api]
    slaDueIn: 9m
    isUnread: true
    thread:
      - customer: We are throttled at about 60 requests a minute. The docs say 120.
      - reply: Are two services sharing one key? The limit is per key.
      - customer: Only one service. I can send request ids if that helps.
  - number: 4815
    subject: Renewal terms for next year
    requester: Henrik Dahl
    age: 40m
    assignee: Priya
    status: open
    priority: high
    channel: email
    group: Billing
    tags: [vip, renewal]
    isUnread: true
    thread:
      - customer: Our board wants a cap on price increases in the renewal.
      - reply: I can offer a cap of 4% a year. Would that work?
      - customer: Make it 3% and we will sign this week.
  - number: 4814
    subject: Price went up without notice
    requester: Ben Carter
    age: 48m
    assignee: Daniel
    status: open
    priority: high
    channel: email
    group: Billing
    tags: [retention]
    slaDueIn: -70m
    isUnread: true
    thread:
      - customer: My bill went from $49 to $59.
      - reply: Your first-year discount ended this month. I am sorry that the reminder missed you.
      - customer: That is a lot for a small shop. Is there anything you can do?
  - number: 4813
    subject: Facture en double pour décembre
    requester: Mathieu Lefèvre
    age: 52m
    status: new
    priority: normal
    channel: email
    group: Billing
    tags: [invoice]
    isUnread: true
    thread:
      - customer: Bonjour, nous avons reçu deux factures pour décembre avec des numéros différents. Laquelle devons-nous régler ?
  - number: 4807
    subject: Change the delivery address
    requester: Aiko Tanaka
    age: 65m
    assignee: Sam
    status: pending
    priority: normal
    channel: chat
    group: Orders
    thread:
      - customer: We are moving on Friday. Can the label printer go to our new studio instead?
      - reply: Of course. It has not left the warehouse yet. What is the new address, with the postal code?
  - number: 4806
    subject: Single sign-on loops back to the login page
    requester: Viktor Novak
    age: 80m
    assignee: Marco
    status: open
    priority: urgent
    channel: email
    group: Technical
    tags: [sso, login]
    thread:
      - customer: Since we rotated our certificate nobody can sign in.
      - reply: We still hold the old certificate. I have turned on password sign-in for your admins so that you can upload the new one.
  - number: 4805
    subject: 无法登录后台
    requester: 王磊
    age: 95m
    status: new
    priority: high
    channel: web
    group: Technical
    tags: [login]
    slaDueIn: -12m
    isUnread: true
    thread:
      - customer: 从今天早上开始，输入密码后页面一直转圈，换了浏览器也不行。
  - number: 4804
    subject: One scanner missing from the box
    requester: Yusuf Demir
    age: 110m
    assignee: Hana
    status: open
    priority: high
    channel: email
    group: Orders
    tags: [claim]
    thread:
      - customer: The packing slip says four and there are three.
      - note: The parcel was 310 g under weight when it left us. @Priya OK to ship one without a claim?
      - reply: The mistake was ours, and the fourth scanner ships today.
  - number: 4803
    subject: Cancel order NW-58302
    requester: Noah Fischer
    age: 2h
    status: new
    priority: normal
    channel: email
    group: Orders
    isUnread: true
    thread:
      - customer: I ordered the USB model by mistake. Please cancel it before it ships and I will order the wireless one.
  - number: 4802
    subject: Payout is three days late
    requester: Sofia Rossi
    age: 130m
    assignee: Daniel
    status: open
    priority: urgent
    channel: phone
    group: Billing
    tags: [payout]
    thread:
      - note: Sofia is waiting for €4,180 and has wages to pay. The bank returned it after her IBAN changed. @Priya Nair can you approve a same-day transfer?
      - reply: Sofia, the payout went to your old account and came back. We are sending it again today.
  - number: 4801
    subject: Labels print shifted to the left
    requester: Ben Carter
    age: 150m
    assignee: Marco
    status: pending
    priority: normal
    channel: chat
    group: Technical
    tags: [printer]
    thread:
      - customer: The first digit of every barcode is cut off.
      - reply: Hold the feed button until it blinks twice, which recalibrates it. Is the next label centred?
  - number: 4795
    subject: Invoice needs our VAT number
    requester: Rafael Costa
    age: 3h
    assignee: Sam
    status: open
    priority: low
    channel: email
    group: Billing
    tags: [tax]
    thread:
      - customer: Our finance team rejected the last invoice because our VAT number is missing. It is PT509442013.
        file: invoice-20931.pdf
      - reply: Thanks, Rafael. I have added it to your account, and I am reissuing that invoice today.
  - number: 4794
    subject: Reset link never arrives
    requester: Élodie Garnier
    age: 3h
    assignee: Priya
    status: solved
    priority: normal
    channel: email
    group: Technical
    tags: [login]
    thread:
      - customer: I have asked for a password reset three times.
      - reply: Your mail server was rejecting us. That is cleared, and a new link is on its way.
  - number: 4793
    subject: طلب فاتورة ضريبية
    requester: Salma Nasser
    age: 200m
    status: new
    priority: normal
    channel: email
    group: Billing
    tags: [tax]
    isUnread: true
    thread:
      - customer: نحتاج إلى فاتورة ضريبية باسم الشركة عن اشتراك هذا الشهر. هل يمكن إصدارها اليوم؟
  - number: 4790
    subject: Cannot add a second seat
    requester: Leila Haddad
    age: 4h
    assignee: Sam
    status: open
    priority: normal
    channel: phone
    thread:
      - note: Leila called. Add seat is greyed out for her. She is on the old Solo plan and wants her new colleague to start on Monday.
      - reply: Good to speak with you, Leila. Solo includes one seat, so I will move you to Team at your current price, as we agreed.
  - number: 4789
    subject: Chargeback on invoice 20877
    requester: Zoe Campbell
    age: 4h
    assignee: Priya
    status: open
    priority: urgent
    channel: email
    group: Billing
    tags: [dispute]
    thread:
      - customer: My bank flagged your charge by mistake. I did not mean to dispute it.
      - reply: No harm done. Ask the bank to withdraw the dispute, and I will keep your account open meanwhile.
  - number: 4788
    subject: Retour d'une imprimante non ouverte
    requester: Camille Moreau
    age: 4h
    assignee: Hana
    status: pending
    priority: low
    channel: email
    group: Orders
    tags: [return]
    thread:
      - customer: Nous avons commandé une imprimante de trop. Peut-on la renvoyer ?
      - reply: Bien sûr, sous 30 jours. Préférez-vous un enlèvement ou un dépôt en point relais ?
  - number: 4785
    subject: Échec du paiement par carte
    requester: Camille Moreau
    age: 5h
    assignee: Sam
    status: open
    priority: high
    channel: email
    group: Billing
    tags: [payment]
    slaDueIn: -25m
    isUnread: true
    thread:
      - customer: Bonjour, notre paiement a été refusé trois fois alors que la carte est valide. Notre compte va-t-il être suspendu ?
      - reply: 'Bonjour Camille, votre compte reste actif. Votre banque demande une validation 3-D Secure : pouvez-vous réessayer depuis la page Facturation ?'
      - customer: Je viens de réessayer, mais la fenêtre de la banque reste blanche.
  - number: 4779
    subject: Dark mode for the register?
    requester: Mia Andersen
    age: 5h
    status: new
    priority: low
    channel: web
    tags: [feedback]
    thread:
      - customer: Our wine bar is quite dim and the register lights up the whole room. Is a dark theme planned?
  - number: 4776
    subject: La synchronisation du stock est bloquée
    requester: Élodie Garnier
    age: 5h
    assignee: Marco
    status: open
    priority: high
    channel: web
    group: Technical
    tags: [sync]
    thread:
      - customer: Le stock de la boutique en ligne n'a pas bougé depuis hier soir.
      - reply: Un produit sans référence bloquait la file. Je l'ai écarté et la synchronisation rattrape son retard.
  - number: 4773
    subject: Barcode scanner drops Bluetooth every few minutes
    requester: Tomás Herrera
    age: 6h
    assignee: Sam
    status: open
    priority: high
    channel: email
    group: Technical
    tags: [hardware, scanner, firmware]
    thread:
      - customer: Both of our S2 scanners disconnect while we are picking orders. The log from this morning is attached.
        file: scanner-log.txt
      - note: '@Sam Rivera this is the sleep bug in firmware 2.4.0. Version 2.4.1 fixes it.'
        author: Marco
      - reply: Thanks for the log, Tomás. Firmware 2.4.1 fixes this. The steps are at https://help.northwind.example/scanner-update and take about five minutes.
  - number: 4771
    subject: Question about your data processing agreement
    requester: Viktor Novak
    age: 6h
    status: new
    priority: low
    channel: email
    tags: [legal]
    thread:
      - customer: Our privacy officer needs a signed agreement and your list of subprocessors before we renew.
  - number: 4768
    subject: Update the card on file
    requester: Tomás Herrera
    age: 6h
    assignee: Daniel
    status: pending
    priority: normal
    channel: chat
    group: Billing
    tags: [payment]
    thread:
      - customer: Can I read you the new card number here?
      - reply: Please do not, for your own safety. You can enter it under Billing, Payment method. Tell me when it is in and I will retry the invoice.
  - number: 4767
    subject: Copy of the October receipt
    requester: Yusuf Demir
    age: 6h
    assignee: Daniel
    status: solved
    priority: high
    channel: email
    group: Billing
    tags: [invoice]
    thread:
      - customer: I lost the October receipt and need it for expenses.
      - reply: I have sent it again. All receipts are also under Billing, History.
  - number: 4762
    subject: 申请退款失败
    requester: 陈静
    age: 7h
    assignee: Sam
    status: open
    priority: normal
    channel: web
    group: Billing
    tags: [refund]
    thread:
      - customer: 你好，我在账单页面申请退款，但一直提示“请求失败”。订单号是 NW-58213。
      - reply: 陈女士您好，这笔订单是通过银行转账支付的，需要人工退款。我已提交给财务，预计三个工作日内到账。
  - number: 4761
    subject: Tablet app closes during stock count
    requester: Kwame Mensah
    age: 8h
    assignee: Marco
    status: open
    priority: high
    channel: web
    group: Technical
    tags: [bug, android]
    thread:
      - customer: It closes after about 300 scans and we have to start the aisle again.
      - note: Out of memory on 2 GB tablets. The fix is in review.
      - reply: We found the cause. Until the update is out, saving every 200 scans will keep your count safe.
  - number: 4756
    subject: لم يصل الطلب حتى الآن
    requester: Omar Al-Farsi
    age: 9h
    assignee: Sam
    status: pending
    priority: normal
    channel: email
    group: Orders
    tags: [shipping]
    thread:
      - customer: مرحبًا، طلبت طابعة ملصقات قبل عشرة أيام ولم تصل بعد. رقم الطلب NW-57980.
      - reply: أهلًا أستاذ عمر، الشحنة في الجمارك وتحتاج شركة الشحن إلى رقم السجل التجاري. هل يمكنك إرساله إلينا؟
  - number: 4749
    subject: Delivered to the shop next door
    requester: Tomás Herrera
    age: 9h
    assignee: Hana
    status: solved
    priority: normal
    channel: email
    group: Orders
    tags: [shipping]
    thread:
      - customer: The photo from the courier is not our door.
      - reply: The driver has collected it from number 14 and will bring it to you before noon.
  - number: 4742
    subject: When is the tablet stand back in stock?
    requester: Aiko Tanaka
    age: 10h
    assignee: Hana
    status: open
    priority: low
    channel: web
    group: Orders
    tags: [backorder]
    thread:
      - customer: The oak stand has been sold out for weeks.
      - reply: The next batch is due in about ten days, and I have reserved one for you.
  - number: 4741
    subject: Sales chart shows a gap for Tuesday
    requester: Grace Whitfield
    age: 11h
    assignee: Sam
    status: open
    priority: normal
    channel: email
    group: Technical
    tags: [reports]
    thread:
      - customer: Tuesday is empty on the weekly chart, but we definitely took orders that day.
        file: sales-chart.png
      - reply: Your orders are all there, Grace. The nightly summary skipped that day, and we are rebuilding it now.
  - number: 4734
    subject: Charged for a seat we removed
    requester: Jonas Lindqvist
    age: 12h
    assignee: Daniel
    status: open
    priority: normal
    channel: email
    group: Billing
    tags: [refund]
    thread:
      - customer: Anna left in November and we are still paying for her seat.
      - reply: Her login was disabled, but the seat stayed on the plan. I have removed it and requested a refund for two months.
  - number: 4731
    subject: How do I archive old products?
    requester: Yusuf Demir
    age: 13h
    assignee: Marco
    status: solved
    priority: normal
    channel: email
    group: Technical
    tags: [how-to]
    thread:
      - customer: Last summer's range clutters every search.
      - reply: Select them in the list and choose Archive. Their sales history stays in your reports.
  - number: 4724
    subject: Downgrade to Starter
    requester: Lukas Weber
    age: 16h
    assignee: Daniel
    status: solved
    priority: low
    channel: web
    group: Billing
    tags: [retention]
    thread:
      - customer: We no longer need multiple locations.
      - reply: Done. The unused part of this month is credited to your next invoice.
  - number: 4717
    subject: تغيير موعد التسليم
    requester: Salma Nasser
    age: 19h
    assignee: Hana
    status: pending
    priority: normal
    channel: chat
    group: Orders
    thread:
      - customer: المكتب مغلق يوم الجمعة. هل يمكن التسليم يوم الأحد؟
      - reply: بالتأكيد. هل تفضلين الفترة الصباحية أم المسائية؟
  - number: 4716
    subject: Quote for 40 seats and three warehouses
    requester: Henrik Dahl
    age: 20h
    assignee: Sam
    status: pending
    priority: high
    channel: email
    group: Billing
    tags: [vip, upgrade]
    thread:
      - customer: We are opening in Bergen and Tromsø this spring. Could you price 40 seats across three warehouses?
      - note: '@Sam you can offer 15% for a two-year term.'
        author: Priya
      - reply: Congratulations on the new sites! It comes to $1,160 a month, or $986 on a two-year term. Which should I put on the formal quote?
  - number: 4714
    subject: Add a charging dock to my order
    requester: Ingrid Solberg
    age: 20h
    assignee: Hana
    status: solved
    priority: normal
    channel: web
    group: Orders
    thread:
      - customer: I forgot the dock. Can it go in the same box?
      - reply: Just in time. It is added, with no extra shipping.
  - number: 4712
    subject: Product photos appear sideways
    requester: Sofia Rossi
    age: 21h
    assignee: Marco
    status: open
    priority: low
    channel: email
    group: Technical
    tags: [bug]
    thread:
      - customer: Photos from my phone look fine in the editor and sideways in the shop.
      - reply: Thanks, I see it too. I have rotated the nine affected photos and reported the bug.
  - number: 4707
    subject: Security questionnaire
    requester: Arjun Mehta
    age: 22h
    assignee: Priya
    status: open
    priority: normal
    channel: email
    tags: [legal, vip]
    thread:
      - customer: Procurement needs our vendor questionnaire back by the 20th.
      - note: '@Marco Bellini could you take the section on encryption and backups?'
      - reply: We are on it, and you will have it a few days early.
  - number: 4703
    subject: Wrong label size in my order
    requester: Nadia Petrova
    age: 23h
    assignee: Sam
    status: open
    priority: normal
    channel: web
    group: Orders
    tags: [exchange]
    thread:
      - customer: I ordered 4×6 shipping labels and received 2×1 barcode labels. Twelve rolls.
      - reply: That was our packing mistake. The right rolls leave today, and you are welcome to keep the small ones.
  - number: 4697
    subject: Changer l'adresse de facturation
    requester: Mathieu Lefèvre
    age: 24h
    assignee: Daniel
    status: pending
    priority: low
    channel: web
    group: Billing
    thread:
      - customer: Notre siège a déménagé à Lyon.
      - reply: C'est noté. Faut-il aussi corriger la dernière facture ?
  - number: 4692
    subject: Sandbox keys for our developer
    requester: Grace Whitfield
    age: 25h
    assignee: Marco
    status: pending
    priority: low
    channel: web
    group: Technical
    tags: [api]
    thread:
      - customer: Can our freelancer test without touching real stock?
      - reply: Yes. Which email address should the sandbox invitation go to?
  - number: 4691
    subject: Gift card balance shows zero
    requester: Sofia Rossi
    age: 25h
    assignee: Marco
    status: solved
    priority: normal
    channel: web
    group: Technical
    tags: [register]
    thread:
      - customer: A customer's $50 card reads as empty.
      - reply: It was sold while the register was offline and had not synced. The $50 is there now.
  - number: 4684
    subject: Two-factor codes stopped working on my new phone
    requester: Ethan Brooks
    age: 26h
    assignee: Sam
    status: pending
    priority: high
    channel: chat
    group: Technical
    tags: [login]
    thread:
      - customer: I changed phones and my authenticator is empty.
      - reply: Do you still have the recovery codes from when you set it up? If not, your account owner can reset it under Team.
  - number: 4683
    subject: Standing order for receipt rolls
    requester: Fatima Zahra
    age: 27h
    assignee: Hana
    status: pending
    priority: low
    channel: email
    group: Orders
    thread:
      - customer: We keep running out. Can you send a box every month?
      - reply: Yes, and a standing order is 10% cheaper. A box of 20 or of 50?
  - number: 4681
    subject: Pause our plan over the winter
    requester: Ingrid Solberg
    age: 28h
    assignee: Sam
    status: pending
    priority: low
    channel: email
    group: Billing
    tags: [retention]
    thread:
      - customer: The farm shop is closed until April. Can we pause rather than cancel? I do not want to lose the product list.
      - reply: Yes, a pause is $5 a month and keeps everything. Shall I start it at the end of this billing period?
  - number: 4675
    subject: 扫码枪无法识别二维码
    requester: 林美玲
    age: 29h
    assignee: Marco
    status: pending
    priority: normal
    channel: email
    group: Technical
    tags: [scanner]
    thread:
      - customer: 条形码可以扫，但二维码完全没有反应。
      - reply: 请看一下机身底部的型号。S1 只支持一维条码，S2 才支持二维码。
  - number: 4671
    subject: Mot de passe oublié
    requester: Mathieu Lefèvre
    age: 29h
    assignee: Marco
    status: solved
    priority: normal
    channel: email
    group: Technical
    tags: [login]
    thread:
      - customer: Je n'ai plus accès à l'adresse de mon ancien associé.
      - reply: Après vérification, le compte est rattaché à votre adresse. Vous pouvez choisir un nouveau mot de passe.
  - number: 4665
    subject: Sales tax exemption certificate
    requester: Grace Whitfield
    age: 30h
    assignee: Daniel
    status: pending
    priority: normal
    channel: email
    group: Billing
    tags: [tax]
    thread:
      - customer: We are exempt in Ohio but were charged tax.
      - reply: The certificate we hold expired in December. Could you send the current one?
  - number: 4659
    subject: Stock goes negative after a return
    requester: Kwame Mensah
    age: 31h
    assignee: Sam
    status: open
    priority: normal
    channel: web
    group: Technical
    tags: [bug, inventory]
    thread:
      - customer: If I refund an item and tick Restock, the count drops by one instead of going up.
      - note: Reproduced, but only for bundles. @Marco can you check the bundle logic?
      - reply: I can reproduce this with bundles and have passed it to our engineers. Single products are not affected.
  - number: 4657
    subject: Power adapter has the wrong plug
    requester: Oliver Grant
    age: 32h
    assignee: Hana
    status: open
    priority: normal
    channel: web
    group: Orders
    tags: [exchange]
    thread:
      - customer: We are in the UK and the printer came with a two-pin plug.
      - reply: Sorry, Oliver. A UK adapter is in the post.
  - number: 4652
    subject: Parcel marked delivered but not here
    requester: Sofia Rossi
    age: 34h
    assignee: Sam
    status: open
    priority: high
    channel: chat
    group: Orders
    tags: [shipping, claim]
    thread:
      - customer: Tracking says it was left at reception. We do not have a reception.
      - reply: I have opened a trace with the carrier. If they cannot find it within two days, I will send a replacement.
  - number: 4645
    subject: Trial ended before we could test
    requester: Ethan Brooks
    age: 34h
    assignee: Daniel
    status: solved
    priority: normal
    channel: web
    group: Billing
    tags: [trial]
    thread:
      - customer: We were flooded out for a week and never got started.
      - reply: I am sorry to hear that. You have another 21 days from today.
  - number: 4638
    subject: Faded print on receipts
    requester: Min-jun Park
    age: 39h
    assignee: Priya
    status: solved
    priority: normal
    channel: web
    group: Technical
    tags: [printer]
    thread:
      - customer: Receipts are so pale that customers cannot read them.
      - reply: Wipe the print head with alcohol and set Density to 4. That usually restores it.
  - number: 4632
    subject: Accounting sync posts to the wrong ledger
    requester: Hannah Schmidt
    age: 44h
    assignee: Marco
    status: open
    priority: high
    channel: email
    group: Technical
    tags: [integration]
    thread:
      - customer: Shipping fees land in Sales instead of Freight income.
      - reply: The mapping was reset when you reconnected. I have restored it and am reposting 61 entries.
  - number: 4629
    subject: Collect from your warehouse?
    requester: Isabel Ferreira
    age: 44h
    assignee: Hana
    status: solved
    priority: normal
    channel: email
    group: Orders
    thread:
      - customer: We are ten minutes away. Can I pick it up?
      - reply: Yes, it will be at door 3 from two o'clock. Bring the order number.
  - number: 4622
    subject: Switch from card to bank transfer
    requester: Lukas Weber
    age: 45h
    assignee: Sam
    status: pending
    priority: low
    channel: email
    group: Billing
    thread:
      - customer: Company cards are being phased out here. Can we pay by SEPA transfer?
      - reply: Yes, on annual plans. Send me a purchase order number and I will set it up.
  - number: 4616
    subject: Tracking number does not work
    requester: Noah Fischer
    age: 46h
    assignee: Hana
    status: pending
    priority: normal
    channel: chat
    group: Orders
    tags: [shipping]
    thread:
      - customer: The carrier's site says it does not exist.
      - reply: It was collected late last night. Could you try again now?
  - number: 4612
    subject: Unhappy with how my return was handled
    requester: Nadia Petrova
    age: 47h
    assignee: Priya
    status: pending
    priority: high
    channel: email
    group: Orders
    tags: [escalation]
    thread:
      - customer: I had to explain the same problem to three people. I would like to speak to a manager.
      - reply: You should not have had to, and I am sorry. I lead the team. May I call you tomorrow at 10?
  - number: 4607
    subject: Can we be billed in euros?
    requester: Viktor Novak
    age: 48h
    assignee: Daniel
    status: pending
    priority: low
    channel: email
    group: Billing
    thread:
      - customer: Conversion fees add 3% every month.
      - reply: Yes, from your next renewal. It would be €46 a month. Shall I switch it?
  - number: 4605
    subject: Import skips rows with accents
    requester: Élodie Garnier
    age: 49h
    assignee: Sam
    status: open
    priority: normal
    channel: web
    group: Technical
    tags: [import]
    thread:
      - customer: Products such as Crème brûlée kit are missing after the import. No error is shown.
      - reply: The file was saved in an older encoding. I have converted it and am importing the missing 38 rows for you.
  - number: 4601
    subject: Unknown charge from NWND
    requester: Élodie Garnier
    age: 49h
    assignee: Daniel
    status: solved
    priority: high
    channel: web
    group: Billing
    thread:
      - customer: There is a $12 charge that I do not recognize.
      - reply: That is the text message add-on that your colleague turned on. I have turned it off and refunded it.
  - number: 4595
    subject: Search does not find partial SKUs
    requester: Tomás Herrera
    age: 50h
    assignee: Marco
    status: open
    priority: low
    channel: chat
    group: Technical
    tags: [feedback]
    thread:
      - customer: Typing 4471 should find TH-4471-B.
      - reply: Agreed. It only matches from the start today, and I have added your example to the request.
  - number: 4593
    subject: Add a second pickup location
    requester: Ben Carter
    age: 52h
    assignee: Sam
    status: pending
    priority: low
    channel: chat
    group: Technical
    tags: [how-to]
    thread:
      - customer: Can customers choose between our two shops at checkout?
      - reply: They can. Turn on Local pickup for each shop under Settings, Locations. Does the second one show up for you?
  - number: 4590
    subject: Warranty claim for a dead printer
    requester: Isabel Ferreira
    age: 53h
    assignee: Hana
    status: pending
    priority: high
    channel: email
    group: Orders
    tags: [warranty]
    thread:
      - customer: No lights at all, on two different sockets. It is eight months old.
      - reply: That is covered. Please send the serial number from the underside and I will ship a replacement.
  - number: 4587
    subject: 需要开具增值税发票
    requester: 陈静
    age: 54h
    assignee: Daniel
    status: pending
    priority: normal
    channel: email
    group: Billing
    tags: [invoice, tax]
    thread:
      - customer: 公司报销需要发票，请问怎么申请？
      - reply: 请提供公司抬头和纳税人识别号，我们会在两个工作日内开具。
  - number: 4585
    subject: Receipt printer arrived with a cracked lid
    requester: Fatima Zahra
    age: 55h
    assignee: Sam
    status: open
    priority: normal
    channel: email
    group: Orders
    tags: [damaged, hardware]
    thread:
      - customer: The box was fine but the lid is cracked at the hinge. It prints, but the lid will not stay shut.
      - reply: Sorry about that, Fatima. A new printer is on its way, with a prepaid label for the broken one.
  - number: 4579
    subject: Bulk price update
    requester: Tomás Herrera
    age: 55h
    assignee: Marco
    status: solved
    priority: normal
    channel: email
    group: Technical
    tags: [how-to, import]
    thread:
      - customer: Our supplier raised everything by 6%. Please say I need not edit 800 products.
      - reply: You need not. Filter by supplier, choose Edit prices and enter +6%.
  - number: 4576
    subject: 如何导出库存报表
    requester: 林美玲
    age: 60h
    assignee: Marco
    status: solved
    priority: normal
    channel: web
    group: Technical
    tags: [reports]
    thread:
      - customer: 月底盘点需要导出全部库存。
      - reply: 请进入“报表”，选择“库存”，再点击右上角的“导出”。
  - number: 4571
    subject: Box arrived soaked
    requester: Salma Nasser
    age: 66h
    assignee: Hana
    status: solved
    priority: normal
    channel: chat
    group: Orders
    tags: [damaged]
    thread:
      - customer: The labels are wavy and jam the printer.
      - reply: A new box ships today. Please recycle the wet one.
  - number: 4565
    subject: Offline sales uploaded twice
    requester: Diego Alvarez
    age: 69h
    assignee: Marco
    status: open
    priority: urgent
    channel: phone
    group: Technical
    tags: [bug, register]
    thread:
      - note: Their internet dropped for an hour and 14 sales now appear twice. Cards were charged once.
      - reply: Diego, your customers were charged only once. I am removing the 14 duplicate records.
  - number: 4560
    subject: Nonprofit discount
    requester: Oliver Grant
    age: 70h
    assignee: Sam
    status: pending
    priority: low
    channel: web
    group: Billing
    tags: [discount]
    thread:
      - customer: We run a community food bank. Do you offer charity pricing?
      - reply: 'We do: 50% off any plan. Could you send your charity registration number?'
  - number: 4556
    subject: 修改收货人电话
    requester: 王磊
    age: 72h
    assignee: Hana
    status: open
    priority: normal
    channel: chat
    group: Orders
    thread:
      - customer: 订单上的电话写错了，尾号应该是 6621。
      - reply: 已经为您更正，我也会通知快递公司。
  - number: 4549
    subject: Promo code rejected at checkout
    requester: Mia Andersen
    age: 73h
    assignee: Daniel
    status: open
    priority: low
    channel: chat
    group: Billing
    tags: [discount]
    thread:
      - customer: TRADEFAIR20 says it is not valid.
      - reply: It ended a day earlier than the flyer says. I am applying the 20% for you.
  - number: 4545
    subject: Send invoices to our bookkeeper
    requester: Patrick O'Neill
    age: 73h
    assignee: Daniel
    status: solved
    priority: normal
    channel: chat
    group: Billing
    tags: [invoice]
    thread:
      - customer: Can she get them without having a login?
      - reply: Yes. I have added her as a billing contact, which is free.
  - number: 4540
    subject: Webhook retries create duplicate orders
    requester: Arjun Mehta
    age: 74h
    assignee: Sam
    status: open
    priority: high
    channel: email
    group: Technical
    tags: [api, vip]
    thread:
      - customer: When our endpoint takes more than five seconds you retry, and we end up with two orders. Is there an event id we can use?
      - reply: Yes, the Northwind-Event-Id header stays the same across retries. I am also asking for a longer timeout on your account.
  - number: 4536
    subject: Reseller partnership
    requester: Kenji Watanabe
    age: 75h
    assignee: Priya
    status: pending
    priority: low
    channel: web
    tags: [partner]
    thread:
      - customer: We install shop systems around Osaka and would like to resell Northwind.
      - reply: We would love to talk. Roughly how many shops do you set up in a year?
  - number: 4529
    subject: Custom domain certificate warning
    requester: Mia Andersen
    age: 77h
    assignee: Marco
    status: pending
    priority: high
    channel: web
    group: Technical
    tags: [dns]
    thread:
      - customer: Visitors see Your connection is not private on the www address.
      - reply: The www record still points to your old host. Could you change it to shops.northwind.example?
  - number: 4526
    subject: Staff PIN locked
    requester: Amara Nwosu
    age: 79h
    assignee: Marco
    status: solved
    priority: normal
    channel: email
    group: Technical
    tags: [register]
    thread:
      - customer: Our Saturday helper guessed too many times.
      - reply: It is unlocked. Managers can also do this under Team, Register PINs.
  - number: 4523
    subject: Need last year's invoices in one file
    requester: Hannah Schmidt
    age: 80h
    assignee: Sam
    status: open
    priority: low
    channel: email
    group: Billing
    tags: [invoice]
    thread:
      - customer: Our auditor wants all twelve invoices. Do I have to download them one at a time?
      - reply: No need. I am putting them together for you now.
  - number: 4519
    subject: Order placed twice
    requester: Arjun Mehta
    age: 86h
    assignee: Hana
    status: solved
    priority: normal
    channel: email
    group: Orders
    tags: [refund]
    thread:
      - customer: The page froze, so I pressed Buy again.
      - reply: I have cancelled the second order and released the hold on your card.
  - number: 4515
    subject: تحديث بيانات البطاقة
    requester: Omar Al-Farsi
    age: 93h
    assignee: Priya
    status: solved
    priority: normal
    channel: email
    group: Billing
    tags: [payment]
    thread:
      - customer: انتهت صلاحية بطاقتنا. كيف نضيف بطاقة جديدة؟
      - reply: من صفحة الفوترة اختر طريقة الدفع ثم أضف البطاقة. لن تتوقف الخدمة في هذه الأثناء.
  - number: 4510
    subject: Pallet delivery needs a tail lift
    requester: Henrik Dahl
    age: 95h
    assignee: Hana
    status: open
    priority: normal
    channel: phone
    group: Orders
    tags: [freight]
    thread:
      - note: The new site has no loading dock. The carrier must bring a tail lift and call 30 minutes ahead.
      - reply: Henrik, the tail lift is requested. I will confirm the day as soon as the carrier does.
  - number: 4509
    subject: Cash drawer does not open
    requester: Diego Alvarez
    age: 96h
    assignee: Sam
    status: pending
    priority: normal
    channel: phone
    group: Technical
    tags: [hardware]
    thread:
      - note: Diego called from the shop floor. The drawer opens with the key but not after a sale.
      - reply: Diego, could you check that the drawer cable is in the printer port marked DK, not the network port next to it?
  - number: 4506
    subject: Purchase order number on every invoice
    requester: Lukas Weber
    age: 97h
    assignee: Daniel
    status: open
    priority: normal
    channel: email
    group: Billing
    tags: [invoice]
    thread:
      - customer: Invoices without PO 77120 are rejected automatically by our system.
      - reply: It will be on all future invoices, and I am reissuing the two unpaid ones.
  - number: 4504
    subject: Scale reads in pounds instead of kilos
    requester: Ingrid Solberg
    age: 98h
    assignee: Marco
    status: pending
    priority: normal
    channel: email
    group: Technical
    tags: [hardware]
    thread:
      - customer: After the power cut the counter scale switched to pounds.
      - reply: Hold Unit and Zero together for three seconds. Does it show kg again?
  - number: 4499
    subject: Merge two company accounts
    requester: Lukas Weber
    age: 99h
    assignee: Priya
    status: open
    priority: normal
    channel: email
    group: Billing
    tags: [account]
    thread:
      - customer: We bought a competitor who also uses Northwind. Can the accounts be merged?
      - reply: Yes. I am preparing a list of the products that clash, for you to review first.
  - number: 4495
    subject: Logo is blurry on receipts
    requester: Freya Jónsdóttir
    age: 100h
    assignee: Marco
    status: solved
    priority: normal
    channel: chat
    group: Technical
    tags: [printer]
    thread:
      - customer: It looks like a grey smudge.
      - reply: Receipt printers have no greys. I have uploaded a pure black version for you.
  - number: 4489
    subject: Split one order between two addresses
    requester: Chloe Martin
    age: 101h
    assignee: Sam
    status: pending
    priority: normal
    channel: web
    group: Orders
    thread:
      - customer: Could two of the five scanners go to our Leeds branch?
      - reply: Yes, at no extra cost. Who should sign for them in Leeds?
  - number: 4484
    subject: Late fee on a paid invoice
    requester: Diego Alvarez
    age: 107h
    assignee: Daniel
    status: solved
    priority: normal
    channel: email
    group: Billing
    thread:
      - customer: We paid on the 3rd and still got a late fee.
      - reply: The transfer had no reference, so it was not matched. The fee is removed.
  - number: 4479
    subject: Spare battery for the S2
    requester: Camille Moreau
    age: 115h
    assignee: Hana
    status: solved
    priority: low
    channel: email
    group: Orders
    tags: [scanner]
    thread:
      - customer: Do you sell batteries separately?
      - reply: We do, for $19. I have sent you a link to order.
  - number: 4472
    subject: Import duty was not in the price
    requester: Freya Jónsdóttir
    age: 118h
    assignee: Hana
    status: open
    priority: normal
    channel: email
    group: Orders
    tags: [customs]
    thread:
      - customer: My Copenhagen shop was asked for duty on delivery. Checkout said it was included.
      - reply: It should have been prepaid. I am arranging to pay you back.
  - number: 4469
    subject: Low-stock emails arrive at 3 a.m.
    requester: Min-jun Park
    age: 120h
    assignee: Sam
    status: open
    priority: low
    channel: email
    group: Technical
    tags: [feedback]
    thread:
      - customer: Could the daily alert follow Seoul time? It wakes me up.
      - reply: I have changed your account's timezone and will check that tomorrow's alert goes out at 8:00.
  - number: 4465
    subject: What happens if we go over 1,000 orders?
    requester: Amara Nwosu
    age: 122h
    assignee: Daniel
    status: pending
    priority: low
    channel: web
    group: Billing
    tags: [upgrade]
    thread:
      - customer: We are at 940 with a week to go. Will the shop stop?
      - reply: Never. Extra orders cost 5 cents each. Would you like a comparison with the next plan?
  - number: 4461
    subject: Deleted a category by accident
    requester: Amara Nwosu
    age: 122h
    assignee: Marco
    status: solved
    priority: normal
    channel: email
    group: Technical
    thread:
      - customer: All of Ceramics has vanished.
      - reply: Restored, with all 142 products.
  - number: 4456
    subject: Audit log for price changes
    requester: Rafael Costa
    age: 125h
    assignee: Marco
    status: pending
    priority: normal
    channel: email
    group: Technical
    tags: [how-to]
    thread:
      - customer: Someone set our best seller to €1. Can I see who?
      - reply: Open the product and choose History. It shows a bulk import on Monday. Would you like me to undo it?
  - number: 4455
    subject: Transfer ownership to my business partner
    requester: Isabel Ferreira
    age: 128h
    assignee: Sam
    status: pending
    priority: normal
    channel: email
    tags: [account]
    thread:
      - customer: I am stepping back at the end of the month, and Nuno should become the owner.
      - reply: I have sent a confirmation link to each of you. The transfer completes once you have both opened it.
  - number: 4453
    subject: W-9 form request
    requester: Chloe Martin
    age: 130h
    assignee: Daniel
    status: solved
    priority: low
    channel: web
    group: Billing
    tags: [tax]
    thread:
      - customer: We need your W-9 to set you up as a vendor.
      - reply: I have sent this year's signed form to your accounts address.
  - number: 4448
    subject: Hold delivery until we reopen
    requester: Kenji Watanabe
    age: 139h
    assignee: Hana
    status: solved
    priority: normal
    channel: web
    group: Orders
    thread:
      - customer: We are closed for refitting until the 15th.
      - reply: It is on hold and will arrive on the 16th.
  - number: 4447
    subject: Return label has expired
    requester: Ethan Brooks
    age: 143h
    assignee: Hana
    status: pending
    priority: low
    channel: web
    group: Orders
    tags: [return]
    thread:
      - customer: I was away and the label ran out yesterday.
      - reply: I have emailed a new one that lasts 30 days. Did it arrive?
  - number: 4443
    subject: Customs asks for an HS code
    requester: Yusuf Demir
    age: 146h
    assignee: Sam
    status: pending
    priority: normal
    channel: email
    group: Orders
    tags: [customs]
    thread:
      - customer: The courier will not release the scanners without a tariff code.
      - reply: The code is 8471.90, and I have sent the courier a new commercial invoice. Let me know when the parcel moves.
  - number: 4437
    subject: Tax rounding differs by one cent
    requester: Omar Al-Farsi
    age: 147h
    assignee: Marco
    status: solved
    priority: normal
    channel: email
    group: Technical
    tags: [tax]
    thread:
      - customer: The receipt and the report disagree by a cent.
      - reply: Receipts rounded each line and the report rounded the total. Both now round by line.
  - number: 4434
    subject: Order emails land in spam
    requester: Chloe Martin
    age: 149h
    assignee: Marco
    status: pending
    priority: normal
    channel: web
    group: Technical
    tags: [dns, email]
    thread:
      - customer: Several customers found their confirmation in the junk folder.
      - reply: Your domain has no DKIM record for us yet. You will find it under Settings, Email. Tell me once it is added and I will test it.
  - number: 4429
    subject: Uptime credit for the November outage
    requester: Amara Nwosu
    age: 150h
    assignee: Priya
    status: open
    priority: normal
    channel: email
    group: Billing
    tags: [credit]
    thread:
      - customer: Our contract promises 99.9%. By my count November was 99.6%.
      - reply: Your count is right. A 10% credit is with finance for approval.
  - number: 4422
    subject: Referral credit missing
    requester: Fatima Zahra
    age: 156h
    assignee: Daniel
    status: solved
    priority: normal
    channel: email
    group: Billing
    tags: [credit]
    thread:
      - customer: My friend signed up with my link last month.
      - reply: It is added after their first payment, which came in today. You have $50 of credit.
  - number: 4419
    subject: Colis bloqué en douane
    requester: Camille Moreau
    age: 165h
    assignee: Priya
    status: solved
    priority: low
    channel: email
    group: Orders
    tags: [customs]
    thread:
      - customer: Le suivi n'a pas bougé depuis cinq jours.
      - reply: Il manquait un document. Le colis est libéré et sera livré jeudi.
  - number: 4418
    subject: Refund went to a closed card
    requester: Noah Fischer
    age: 168h
    assignee: Daniel
    status: pending
    priority: normal
    channel: email
    group: Billing
    tags: [refund]
    thread:
      - customer: I closed that account in October. Where does the money go?
      - reply: Banks normally forward it. Quote reference 7402 1183 to them, and tell me if they cannot find it.
  - number: 4411
    subject: Credit balance not applied
    requester: Zoe Campbell
    age: 170h
    assignee: Sam
    status: open
    priority: normal
    channel: web
    group: Billing
    thread:
      - customer: My account shows $32 of credit, but you charged the full amount.
      - reply: The credit arrived an hour after the invoice closed. I have asked for it to go back to your card.
  - number: 4408
    subject: Limit what part-timers can see
    requester: Oliver Grant
    age: 174h
    assignee: Marco
    status: solved
    priority: high
    channel: email
    group: Technical
    tags: [how-to]
    thread:
      - customer: I would rather they did not see cost prices.
      - reply: Give them the Cashier role, which hides costs and reports.
  - number: 4404
    subject: Scheduled report is blank
    requester: Min-jun Park
    age: 175h
    assignee: Marco
    status: open
    priority: normal
    channel: email
    group: Technical
    tags: [reports]
    thread:
      - customer: The Monday report has headers and no rows.
      - reply: It filters on a location that you closed. I am checking your other reports for the same problem.
  - number: 4402
    subject: Card reader will not update
    requester: Rafael Costa
    age: 183h
    assignee: Marco
    status: solved
    priority: low
    channel: email
    group: Technical
    tags: [hardware]
    thread:
      - customer: It has been stuck at 40% for an hour.
      - reply: It needs half a charge to finish. Plug it in and it will carry on by itself.
  - number: 4396
    subject: Recycling our old terminals
    requester: Kenji Watanabe
    age: 190h
    assignee: Hana
    status: pending
    priority: low
    channel: email
    group: Orders
    thread:
      - customer: Do you take back old card terminals?
      - reply: We do, free of charge. How many do you have?
  - number: 4392
    subject: Split the annual bill in two
    requester: Oliver Grant
    age: 193h
    assignee: Daniel
    status: solved
    priority: low
    channel: email
    group: Billing
    thread:
      - customer: Cash is tight in January. Could we pay half in April?
      - reply: Yes. You will get two invoices at the same annual price.
  - number: 4387
    subject: Training session for new staff
    requester: Patrick O'Neill
    age: 196h
    assignee: Sam
    status: pending
    priority: low
    channel: phone
    tags: [onboarding]
    thread:
      - note: Patrick has six new starters and would like a walkthrough of receiving and stock counts.
      - reply: Patrick, would Tuesday or Thursday morning suit your team for the walkthrough?
  - number: 4380
    subject: Which labels work in a freezer?
    requester: Hannah Schmidt
    age: 202h
    assignee: Hana
    status: solved
    priority: normal
    channel: web
    group: Orders
    thread:
      - customer: Ours peel off at minus 18.
      - reply: You need the cold-grade rolls. I have put a sample in the post.
  - number: 4379
    subject: Customer list has duplicates
    requester: Nadia Petrova
    age: 212h
    assignee: Marco
    status: solved
    priority: low
    channel: email
    group: Technical
    tags: [import]
    thread:
      - customer: After the import many people appear twice.
      - reply: I merged 212 pairs that had the same email address. Their points were added together.
  - number: 4377
    subject: Company name changed
    requester: Oliver Grant
    age: 223h
    assignee: Daniel
    status: solved
    priority: normal
    channel: chat
    group: Billing
    tags: [account]
    thread:
      - customer: We are now a limited company.
      - reply: Congratulations! Invoices will show the new name from now on.
  - number: 4375
    subject: Signature required?
    requester: Oliver Grant
    age: 233h
    assignee: Hana
    status: solved
    priority: normal
    channel: web
    group: Orders
    tags: [shipping]
    thread:
      - customer: Nobody is in before ten.
      - reply: I have asked the carrier to deliver after ten.
  - number: 4374
    subject: Purchase orders print on two pages
    requester: Isabel Ferreira
    age: 244h
    assignee: Marco
    status: solved
    priority: normal
    channel: web
    group: Technical
    thread:
      - customer: The second page only has the footer.
      - reply: Your paper size was Letter. On A4 it fits on one page.
  - number: 4371
    subject: 包裹外箱破损
    requester: 王磊
    age: 255h
    assignee: Priya
    status: solved
    priority: normal
    channel: web
    group: Orders
    tags: [damaged]
    thread:
      - customer: 外箱压坏了，不过机器看起来没问题。
      - reply: 已为您备案。如果之后出现任何故障，我们会直接换新。
  - number: 4369
    subject: Cancel the loyalty add-on
    requester: Rafael Costa
    age: 266h
    assignee: Daniel
    status: solved
    priority: high
    channel: email
    group: Billing
    thread:
      - customer: Hardly anyone uses it.
      - reply: It is cancelled. I exported the point balances in case you want them later.
  - number: 4368
    subject: Wrong currency symbol in the shop
    requester: Min-jun Park
    age: 277h
    assignee: Marco
    status: solved
    priority: low
    channel: web
    group: Technical
    tags: [bug]
    thread:
      - customer: Prices show $ although we sell in pounds.
      - reply: The theme had its own setting. It shows £ now, and customers were always charged in pounds.
  - number: 4366
    subject: Swap black stand for white
    requester: Omar Al-Farsi
    age: 289h
    assignee: Hana
    status: solved
    priority: high
    channel: email
    group: Orders
    tags: [exchange]
    thread:
      - customer: It is unopened and does not suit the counter.
      - reply: The white one is on its way. Hand the black one to the same driver.
  - number: 4362
    subject: Explain the prorated charge
    requester: Patrick O'Neill
    age: 300h
    assignee: Daniel
    status: solved
    priority: normal
    channel: email
    group: Billing
    thread:
      - customer: Why is there a line for $17.42?
      - reply: That is the new seat for the 18 days left in the month.
  - number: 4355
    subject: Stock transfer stuck in transit
    requester: Leila Haddad
    age: 312h
    assignee: Marco
    status: solved
    priority: normal
    channel: email
    group: Technical
    tags: [inventory]
    thread:
      - customer: The goods arrived a week ago.
      - reply: The receiving shop had not pressed Accept. I have completed it for you.
  - number: 4350
    subject: Quote for ten register kits
    requester: Ethan Brooks
    age: 325h
    assignee: Hana
    status: solved
    priority: normal
    channel: email
    group: Orders
    tags: [quote]
    thread:
      - customer: We are fitting out a food hall.
      - reply: I have emailed a quote with 12% off, valid for 30 days.
  - number: 4344
    subject: نسيت رمز الدخول إلى الصندوق
    requester: Salma Nasser
    age: 337h
    assignee: Marco
    status: solved
    priority: high
    channel: email
    group: Technical
    tags: [register]
    thread:
      - customer: لا أستطيع فتح الصندوق هذا الصباح.
      - reply: أرسلت إليك رابطًا لاختيار رمز جديد، وهو صالح لمدة ساعة.
  - number: 4339
    subject: Payment fees on refunds
    requester: Hannah Schmidt
    age: 350h
    assignee: Daniel
    status: solved
    priority: normal
    channel: email
    group: Billing
    tags: [refund]
    thread:
      - customer: Do I get the card fee back when I refund a sale?
      - reply: You get the percentage back, but not the fixed 10 cents.
  - number: 4334
    subject: Expiry dates on batches
    requester: Mia Andersen
    age: 363h
    assignee: Priya
    status: solved
    priority: normal
    channel: chat
    group: Technical
    tags: [inventory]
    thread:
      - customer: Can it warn us before cheese goes out of date?
      - reply: Yes. Turn on Batches for the product and choose how many days of warning you want.
  - number: 4328
    subject: Manual is only in German
    requester: Kwame Mensah
    age: 376h
    assignee: Hana
    status: solved
    priority: high
    channel: email
    group: Orders
    thread:
      - customer: Is there an English one?
      - reply: There is, at https://help.northwind.example/manuals. A printed copy is in the post as well.
  - number: 4323
    subject: Statement for the financial year
    requester: Élodie Garnier
    age: 389h
    assignee: Daniel
    status: solved
    priority: high
    channel: chat
    group: Billing
    tags: [invoice]
    thread:
      - customer: I need one page that shows all payments.
      - reply: I have sent a statement from April to March.
  - number: 4320
    subject: API key was posted publicly
    requester: Noah Fischer
    age: 403h
    assignee: Marco
    status: solved
    priority: normal
    channel: email
    group: Technical
    tags: [api, security]
    thread:
      - customer: A contractor pushed our key to a public repository.
      - reply: I have revoked it. The log shows no use from unknown addresses, and you can create a new key now.
  - number: 4319
    subject: Courier keeps missing us
    requester: Zoe Campbell
    age: 416h
    assignee: Hana
    status: solved
    priority: high
    channel: email
    group: Orders
    tags: [shipping]
    thread:
      - customer: Two cards through the door while we were open.
      - reply: I have redirected it to the pickup point across the road and complained to the depot.
  - number: 4314
    subject: Student shop pricing
    requester: Patrick O'Neill
    age: 430h
    assignee: Daniel
    status: solved
    priority: normal
    channel: chat
    group: Billing
    tags: [discount]
    thread:
      - customer: We are a shop run by students.
      - reply: You qualify for the education plan, which I have applied.
  - number: 4312
    subject: Kitchen tickets print twice
    requester: Kwame Mensah
    age: 445h
    assignee: Marco
    status: solved
    priority: normal
    channel: email
    group: Technical
    tags: [printer]
    thread:
      - customer: Every order comes out two times.
      - reply: The printer was in two groups. I removed one.
  - number: 4310
    subject: Ajouter un utilisateur en lecture seule
    requester: Élodie Garnier
    age: 459h
    assignee: Marco
    status: solved
    priority: normal
    channel: web
    group: Technical
    tags: [how-to]
    thread:
      - customer: Notre comptable doit seulement consulter les rapports.
      - reply: Invitez-le avec le rôle Lecteur. Ce rôle est gratuit.
  - number: 4303
    subject: Serial numbers for our insurer
    requester: Élodie Garnier
    age: 474h
    assignee: Hana
    status: solved
    priority: normal
    channel: email
    group: Orders
    thread:
      - customer: We need a list of everything we bought.
      - reply: I have sent all eleven serial numbers with their purchase dates.
  - number: 4302
    subject: Direct debit failed
    requester: Zoe Campbell
    age: 489h
    assignee: Priya
    status: solved
    priority: normal
    channel: email
    group: Billing
    tags: [payment]
    thread:
      - customer: We changed banks and forgot to tell you.
      - reply: The new mandate is active and the invoice is paid. There is no fee.
  - number: 4300
    subject: Holiday opening hours on the shop page
    requester: Hannah Schmidt
    age: 504h
    assignee: Marco
    status: solved
    priority: normal
    channel: web
    group: Technical
    tags: [how-to]
    thread:
      - customer: How do I show that we are closed on the 26th?
      - reply: Add it under Locations, Special hours. Pickup slots follow automatically.
  - number: 4299
    subject: Cable too short for our counter
    requester: Grace Whitfield
    age: 519h
    assignee: Hana
    status: solved
    priority: low
    channel: email
    group: Orders
    tags: [hardware]
    thread:
      - customer: We need about three metres.
      - reply: A three-metre cable is on its way, free of charge.
  - number: 4296
    subject: Overpaid by $100
    requester: Noah Fischer
    age: 535h
    assignee: Daniel
    status: solved
    priority: low
    channel: email
    group: Billing
    tags: [credit]
    thread:
      - customer: I typed 590 instead of 490.
      - reply: The extra $100 is on its way back to your account.
  - number: 4295
    subject: Discount stacks with sale price
    requester: Patrick O'Neill
    age: 550h
    assignee: Marco
    status: solved
    priority: normal
    channel: email
    group: Technical
    thread:
      - customer: Customers are getting both.
      - reply: I ticked Exclude sale items on that code. Seven orders were affected.
  - number: 4294
    subject: Rent scanners for a stocktake
    requester: Diego Alvarez
    age: 566h
    assignee: Hana
    status: solved
    priority: normal
    channel: chat
    group: Orders
    thread:
      - customer: We need six more for one weekend.
      - reply: They are booked at $15 each and will arrive on the Thursday.
  - number: 4291
    subject: Delete a former customer's data
    requester: Hannah Schmidt
    age: 583h
    assignee: Marco
    status: solved
    priority: low
    channel: email
    group: Technical
    tags: [privacy]
    thread:
      - customer: Someone has asked us to erase their details.
      - reply: Open their profile and choose Erase. Their orders stay, without a name.
  - number: 4290
    subject: 续费后仍显示已过期
    requester: 陈静
    age: 599h
    assignee: Daniel
    status: solved
    priority: normal
    channel: web
    group: Billing
    tags: [payment]
    thread:
      - customer: 昨天已经付款，但页面还是提示过期。
      - reply: 款项已确认，账户已恢复，并为您顺延了两天。
  - number: 4284
    subject: Packing slip shows prices
    requester: Yusuf Demir
    age: 616h
    assignee: Marco
    status: solved
    priority: high
    channel: email
    group: Technical
    thread:
      - customer: It is awkward when the order is a gift.
      - reply: I have switched you to the gift template, which hides them.
  - number: 4281
    subject: Refund for the returned drawer
    requester: Fatima Zahra
    age: 633h
    assignee: Priya
    status: solved
    priority: normal
    channel: email
    group: Orders
    tags: [refund, return]
    thread:
      - customer: You received it nine days ago.
      - reply: Sorry for the wait. The $89 was refunded this morning.
  - number: 4276
    subject: Close our second location
    requester: Yusuf Demir
    age: 650h
    assignee: Daniel
    status: solved
    priority: normal
    channel: web
    group: Billing
    tags: [account]
    thread:
      - customer: The market stall ends this month.
      - reply: It will close on the 31st, and your bill drops by $20.
  - number: 4270
    subject: Slow dashboard in the mornings
    requester: Leila Haddad
    age: 667h
    assignee: Marco
    status: solved
    priority: normal
    channel: chat
    group: Technical
    tags: [performance]
    thread:
      - customer: It takes half a minute to load at nine.
      - reply: One widget was loading five years of orders. It now opens in about a second.
  - number: 4264
    subject: Less plastic in the packaging
    requester: Mathieu Lefèvre
    age: 685h
    assignee: Hana
    status: solved
    priority: low
    channel: chat
    group: Orders
    tags: [feedback]
    thread:
      - customer: Three paper rolls came in a lot of bubble wrap.
      - reply: You are right. The warehouse now uses paper padding for all supplies.
  - number: 4262
    subject: Tips missing from the payout
    requester: Sofia Rossi
    age: 702h
    assignee: Daniel
    status: solved
    priority: normal
    channel: email
    group: Billing
    tags: [payout]
    thread:
      - customer: The total is short by exactly our tips.
      - reply: Tips are paid separately, a day later. They should be with you now.
  - number: 4256
    subject: Variants import as separate products
    requester: Ethan Brooks
    age: 720h
    assignee: Marco
    status: solved
    priority: normal
    channel: web
    group: Technical
    tags: [import]
    thread:
      - customer: Each size became its own product.
      - reply: The rows need the same Handle. I fixed the file and ran it again.
  - number: 4254
    subject: Proof of delivery
    requester: Grace Whitfield
    age: 739h
    assignee: Hana
    status: solved
    priority: low
    channel: chat
    group: Orders
    thread:
      - customer: Our head office wants a signed copy.
      - reply: I have sent the carrier's signed receipt.
  - number: 4248
    subject: Reactivate our old account
    requester: Lukas Weber
    age: 757h
    assignee: Daniel
    status: solved
    priority: normal
    channel: email
    group: Billing
    tags: [account]
    thread:
      - customer: We left two years ago and would like to come back.
      - reply: Welcome back! Your products were still there, and the account is active.
  - number: 4244
    subject: Customer display stays black
    requester: Ethan Brooks
    age: 776h
    assignee: Marco
    status: solved
    priority: low
    channel: chat
    group: Technical
    tags: [hardware]
    thread:
      - customer: The register works but the second screen does not.
      - reply: It needs the USB port with the lightning symbol. The other one gives too little power.
  - number: 4242
    subject: استبدال قارئ الباركود
    requester: Omar Al-Farsi
    age: 795h
    assignee: Priya
    status: solved
    priority: high
    channel: email
    group: Orders
    tags: [warranty]
    thread:
      - customer: زر المسح لا يعمل إلا بعد الضغط عدة مرات.
      - reply: الجهاز ضمن الضمان، وقد شحنّا إليك بديلًا اليوم.
  - number: 4236
    subject: Move our billing date
    requester: Tomás Herrera
    age: 814h
    assignee: Daniel
    status: solved
    priority: normal
    channel: email
    group: Billing
    thread:
      - customer: The 1st is the same day as our rent.
      - reply: You will be billed on the 15th from now on.
  - number: 4230
    subject: Reorder points per location
    requester: Noah Fischer
    age: 833h
    assignee: Marco
    status: solved
    priority: normal
    channel: email
    group: Technical
    tags: [inventory]
    thread:
      - customer: The airport shop sells much faster than the others.
      - reply: Open the product's Stock tab and set a minimum for each location.
  - number: 4229
    subject: Ship to a trade fair
    requester: Rafael Costa
    age: 853h
    assignee: Hana
    status: solved
    priority: low
    channel: email
    group: Orders
    tags: [shipping]
    thread:
      - customer: Can you deliver to hall 4, stand C12?
      - reply: Yes. It is booked for the set-up day, with your mobile number on the label.
  - number: 4224
    subject: Reverse charge note missing
    requester: Mia Andersen
    age: 872h
    assignee: Daniel
    status: solved
    priority: normal
    channel: web
    group: Billing
    tags: [tax]
    thread:
      - customer: EU invoices must mention the reverse charge.
      - reply: Your VAT number is now verified, and I have reissued the invoice with the note.
  - number: 4221
    subject: Scanner adds an extra Enter
    requester: Chloe Martin
    age: 892h
    assignee: Marco
    status: solved
    priority: normal
    channel: email
    group: Technical
    tags: [scanner]
    thread:
      - customer: Each scan submits the form too early.
      - reply: Scan the No suffix code on page 6 of the quick guide.
  - number: 4215
    subject: Thank you to the team
    requester: Viktor Novak
    age: 913h
    assignee: Priya
    status: solved
    priority: high
    channel: chat
    tags: [feedback]
    thread:
      - customer: Opening day went perfectly. Thanks for all the help!
      - reply: That made our day. I have shared it with everyone.
  - number: 4214
    subject: Extended warranty
    requester: Sofia Rossi
    age: 933h
    assignee: Hana
    status: solved
    priority: normal
    channel: chat
    group: Orders
    tags: [warranty]
    thread:
      - customer: Can I still add it a month after buying?
      - reply: Yes, within 60 days. Both printers are now covered for three years.
  - number: 4208
    subject: Devis pour une deuxième boutique
    requester: Camille Moreau
    age: 954h
    assignee: Daniel
    status: solved
    priority: normal
    channel: chat
    group: Billing
    tags: [quote]
    thread:
      - customer: Nous ouvrons à Nantes en mars.
      - reply: 'Félicitations ! Le devis est parti : 20 € de plus par mois, installation comprise.'
  - number: 4203
    subject: End-of-day total is off by $20
    requester: Yusuf Demir
    age: 975h
    assignee: Priya
    status: solved
    priority: normal
    channel: email
    group: Technical
    tags: [register]
    thread:
      - customer: The drawer is over and we cannot see why.
      - reply: The opening float was entered as $80 instead of $100. I have added a correction.
  - number: 4201
    subject: Wall mount screws missing
    requester: Grace Whitfield
    age: 996h
    assignee: Hana
    status: solved
    priority: low
    channel: chat
    group: Orders
    thread:
      - customer: The bracket came without any.
      - reply: A set is in the post. They are M4 by 12 mm if you want to start sooner.
  - number: 4196
    subject: Stop paper invoices
    requester: Zoe Campbell
    age: 1017h
    assignee: Daniel
    status: solved
    priority: high
    channel: email
    group: Billing
    thread:
      - customer: Email is enough for us.
      - reply: Done, and thank you.
  - number: 4192
    subject: Preorders reduce stock too early
    requester: Kwame Mensah
    age: 1039h
    assignee: Marco
    status: solved
    priority: normal
    channel: chat
    group: Technical
    tags: [inventory]
    thread:
      - customer: We show minus 30 before the delivery is even due.
      - reply: Turn on Sell from incoming stock, and preorders will count against the purchase order.
  - number: 4190
    subject: Left-handed scanner holster
    requester: Patrick O'Neill
    age: 1060h
    assignee: Hana
    status: solved
    priority: normal
    channel: email
    group: Orders
    thread:
      - customer: Does the holster fit on either side?
      - reply: It does. The clip turns round once you press the tab.
  - number: 4188
    subject: Report in the wrong week format
    requester: Min-jun Park
    age: 1082h
    assignee: Marco
    status: solved
    priority: normal
    channel: email
    group: Technical
    tags: [reports]
    thread:
      - customer: Our weeks start on Monday.
      - reply: I have changed it under Settings, Region. Past reports follow too.
  - number: 4181
    subject: Deposit for rental not returned
    requester: Nadia Petrova
    age: 1105h
    assignee: Daniel
    status: solved
    priority: low
    channel: chat
    group: Billing
    tags: [refund]
    thread:
      - customer: We sent the scanners back two weeks ago.
      - reply: They were checked in today, and your $150 deposit is released.
  - number: 4178
    subject: Printer offline after new router
    requester: Diego Alvarez
    age: 1127h
    assignee: Marco
    status: solved
    priority: normal
    channel: email
    group: Technical
    tags: [printer]
    thread:
      - customer: Nothing prints since the engineer left.
      - reply: It was still on the old network. Hold the Wi-Fi button and pick the new one in the app.
  - number: 4174
    subject: Sample pack of labels
    requester: Ethan Brooks
    age: 1150h
    assignee: Hana
    status: solved
    priority: normal
    channel: web
    group: Orders
    thread:
      - customer: Can we try a few sizes before ordering?
      - reply: Of course. A pack with six sizes ships today.
  - number: 4169
    subject: Layaway payments
    requester: Grace Whitfield
    age: 1173h
    assignee: Priya
    status: solved
    priority: normal
    channel: chat
    group: Technical
    tags: [how-to]
    thread:
      - customer: Can a customer pay for a bike in three parts?
      - reply: Yes. Choose Part payment at the register, and the bike stays reserved until it is paid off.
  - number: 4168
    subject: Invoice shows the old plan name
    requester: Mathieu Lefèvre
    age: 1196h
    assignee: Daniel
    status: solved
    priority: normal
    channel: email
    group: Billing
    tags: [invoice]
    thread:
      - customer: It says Growth, but we are on Team.
      - reply: Growth was renamed Team in the autumn. The price and features are the same.
  - number: 4164
    subject: Two parcels, one tracking number
    requester: Zoe Campbell
    age: 1219h
    assignee: Hana
    status: solved
    priority: normal
    channel: web
    group: Orders
    tags: [shipping]
    thread:
      - customer: Only the stand has arrived.
      - reply: The printer travelled separately and is out for delivery today.
  - number: 4162
    subject: Round cash totals to five cents
    requester: Lukas Weber
    age: 1243h
    assignee: Marco
    status: solved
    priority: normal
    channel: email
    group: Technical
    tags: [register]
    thread:
      - customer: We no longer have one-cent coins.
      - reply: I have turned on cash rounding. Card payments stay exact.
  - number: 4160
    subject: Bank asks for your creditor id
    requester: Leila Haddad
    age: 1266h
    assignee: Daniel
    status: solved
    priority: low
    channel: chat
    group: Billing
    tags: [payment]
    thread:
      - customer: They need it to allow the debit.
      - reply: I have emailed it along with your mandate reference.
  - number: 4153
    subject: Drawer keys lost
    requester: Arjun Mehta
    age: 1290h
    assignee: Hana
    status: solved
    priority: high
    channel: chat
    group: Orders
    tags: [hardware]
    thread:
      - customer: Both keys went home with someone who has left.
      - reply: Two keys for lock number 235 are in the post.
  - number: 4150
    subject: Supplier did not get my purchase order
    requester: Yusuf Demir
    age: 1315h
    assignee: Marco
    status: solved
    priority: normal
    channel: web
    group: Technical
    tags: [email]
    thread:
      - customer: It shows as sent on Monday.
      - reply: Their address had a typo. I corrected it and sent the order again.
  - number: 4145
    subject: Seasonal seats for December
    requester: Min-jun Park
    age: 1339h
    assignee: Daniel
    status: solved
    priority: low
    channel: email
    group: Billing
    tags: [upgrade]
    thread:
      - customer: We need four more logins for five weeks.
      - reply: They are added and will drop off by themselves on 6 January.
  - number: 4141
    subject: Are your receipt rolls BPA-free?
    requester: Patrick O'Neill
    age: 1364h
    assignee: Hana
    status: solved
    priority: normal
    channel: email
    group: Orders
    thread:
      - customer: A customer asked and I did not know.
      - reply: Yes, all our rolls are free of both BPA and BPS.
  - number: 4136
    subject: Age check prompt for wine
    requester: Ingrid Solberg
    age: 1389h
    assignee: Priya
    status: solved
    priority: normal
    channel: web
    group: Technical
    tags: [register]
    thread:
      - customer: Can the register remind staff to ask for ID?
      - reply: Tick Age restricted on the category, and it will ask before each sale.
  - number: 4130
    subject: Receipt for a cash deposit
    requester: Kwame Mensah
    age: 1414h
    assignee: Daniel
    status: solved
    priority: low
    channel: email
    group: Billing
    thread:
      - customer: We paid your installer $200 on the day.
      - reply: I have emailed the receipt and taken it off your open invoice.
  - number: 4127
    subject: Installer running late
    requester: Camille Moreau
    age: 1439h
    assignee: Hana
    status: solved
    priority: low
    channel: email
    group: Orders
    thread:
      - customer: We were told between eight and ten.
      - reply: Sorry for the wait. She is 20 minutes away and will call when she parks.
  - number: 3902
    subject: Move to annual billing
    requester: Maya Okafor
    age: 1610h
    assignee: Priya
    status: solved
    priority: normal
    channel: phone
    thread:
      - note: Maya asked what annual billing would save. She will decide after her busy season.
      - reply: 'As promised, Maya: annual billing saves you two months a year. You can switch at any time under Billing.'
