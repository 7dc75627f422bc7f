customers:
  - name: Clara Vogel
    email: clara@mail.example
    phone: +49 89 99998 130
  - name: Matteo Brunner
    email: matteo@bergclubchur.example
    organization: Bergclub Chur
  - name: Anouk Perrin
    email: anouk@mail.example
    phone: +33 6 39 98 14 52
  - name: Felix Auer
    email: felix@mail.example
tickets:
  - number: 1268
    subject: Boots half a size too small
    requester: Clara Vogel
    age: 9m
    assignee: Nora
    status: open
    priority: normal
    channel: email
    group: Orders
    tags: [exchange]
    isUnread: true
    thread:
      - customer: The Ridge boots pinch on the way down. I have only worn them indoors.
      - reply: We can swap them. Would you like 39 or 39.5?
      - customer: '39.5, please.'
  - number: 1267
    subject: Ski bag has not shipped
    requester: Felix Auer
    age: 35m
    status: new
    priority: normal
    channel: web
    group: Orders
    isUnread: true
    thread:
      - customer: I ordered five days ago and the status is still Packing.
  - number: 1266
    subject: Tent pole snapped on the first night
    requester: Matteo Brunner
    age: 50m
    assignee: Nora
    status: new
    priority: high
    channel: web
    group: Orders
    tags: [warranty]
    slaDueIn: 21m
    isUnread: true
    thread:
      - customer: There was hardly any wind. We leave for Norway in eight days. Can you send a pole before then?
  - number: 1265
    subject: How do I wash a down sleeping bag?
    requester: Clara Vogel
    age: 2h
    status: new
    priority: low
    channel: email
    tags: [care]
    isUnread: true
    thread:
      - customer: The label has worn off, and I do not want to ruin it.
  - number: 1264
    subject: Avalanche beacon fails its self-test
    requester: Anouk Perrin
    age: 3h
    assignee: Priya
    status: open
    priority: urgent
    channel: phone
    group: Technical
    tags: [safety]
    thread:
      - note: Error E3 with new batteries. I told her not to use it. @Nora please check the batch.
      - reply: Anouk, a new beacon will reach you tomorrow morning. Please do not use the old one.
  - number: 1257
    subject: Gift voucher not accepted
    requester: Felix Auer
    age: 6h
    assignee: Nora
    status: pending
    priority: normal
    channel: chat
    group: Billing
    thread:
      - customer: It says that my code is used up.
      - reply: Could you send me the last four characters of the code?
  - number: 1253
    subject: Quelle taille pour le sac Traverse ?
    requester: Anouk Perrin
    age: 26h
    assignee: Nora
    status: pending
    priority: low
    channel: web
    tags: [sizing]
    thread:
      - customer: Je mesure 1,64 m. S ou M ?
      - reply: Tout dépend de la longueur du dos. Pouvez-vous la mesurer de la nuque aux hanches ?
  - number: 1250
    subject: Club order of 25 jackets
    requester: Matteo Brunner
    age: 30h
    assignee: Priya
    status: pending
    priority: normal
    channel: email
    group: Billing
    tags: [quote]
    thread:
      - customer: Can you embroider our club badge?
      - reply: Yes, in about three weeks. Could you send the badge as a vector file?
  - number: 1248
    subject: Refund for returned gloves
    requester: Felix Auer
    age: 60h
    assignee: Nora
    status: solved
    priority: normal
    channel: email
    group: Billing
    tags: [refund]
    thread:
      - customer: Have the gloves reached you?
      - reply: They have, and €59 is on its way back to your card.
  - number: 1244
    subject: Headlamp will not charge
    requester: Clara Vogel
    age: 300h
    assignee: Nora
    status: solved
    priority: normal
    channel: web
    group: Technical
    thread:
      - customer: The light blinks red on the charger.
      - reply: That is the travel lock. Hold the button for five seconds and it will charge.
