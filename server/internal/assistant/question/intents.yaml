# In each list the first matching rule decides, so specific rules come before general ones.
intents:
  - value: doctor_questions
    match:
      - ask|tell|discuss|mention|raise|bring|show|question|talk|say|flag|see|visit .. doctor
      - doctor .. ask|tell|discuss|mention|question|visit|tomorrow
      - appointment|consultation|consult
      - what question
      - should i ask

  - value: weekend
    match: [weekend|weekday]

  - value: influences
    match:
      - how|way|tip|help|do|anything|something|eat .. to STEER
      - can|could|do|should|would|might i STEER
      - how|way|help .. get .. down|up|lower|higher|back
      - what|which .. STEER|affect|sway|influence|cause|drive|push|make|help my|subject|it|that|this|high|low
      - what|anything|something .. i .. do|eat|avoid about|for|to|next|now|$
      - what to do|eat|avoid
      - why|tip|advice|advise|reason|factor|recommend|suggestion
      - next step
      - HABIT .. subject|it|that|affect|RECORD
      - subject .. HABIT

  - value: pattern
    match:
      - pattern|correlate|correlation|relationship|connection|link|=related|=relate|=relates|associate
      - affect|impact|influence|effect|sway|depend|tied|=connected
      - subject .. when|after|if i
      - on days|nights .. i
      - when|if i .. subject .. subject
      - does|do|can|will .. subject .. help|STEER|make|matter|change .. subject
      - insight

  - value: extremes
    match:
      - highest|max|maximum .. lowest|min|minimum
      - lowest|min|minimum .. highest|max|maximum
      - best|worst subject|night|day
      - subject .. best|worst
  - value: highest
    match: [highest|peak|max|maximum|longest, most subject, subject .. the most, all time high]
  - value: lowest
    match: [lowest|min|minimum|shortest|least|fewest, all time low]

  - value: strengths
    match:
      - strength|proud|strongest|best
      - do|=doing|going|done well|right|great
      - good|positive news|thing|part|point|stuff|sign
      - what|which|anything|something .. is|are|look|was|were good|great|fine|okay $|in|about|on
      - anything|something good|positive
      - which|what RECORD .. is|are|was|were|look normal|good|fine|okay|healthy
      - which|what .. is|are|was|were in|within .. range
      - any =positives

  - value: change
    match:
      - compare|comparison|versus|differ|difference|than
      - since|from .. last|previous RECORD|time|one|blood|visit
      - what MOVEMENT
      - between .. and

  - value: trend
    match:
      - MOVEMENT
      - trend|progress|trajectory|direction|heading|stable|steady|consistent|same|chart|graph|plot
      - better|worse|=higher|=lower|since|track
      - over time
      - over the year
      - up or down
      - subject more|less
      - more|less subject

  - value: average
    match: [average|typical|usually, the|my mean, per day|night, a day|night $]

  - value: list
    match:
      - subject history
      - history|timeline|list
      - all|every|each|past|previous|old|older .. =readings|=values|=reports
      - all|every .. subject
      - how many report|time|checkup|screening
      - how many blood test
      - what|which report .. have|uploaded

  - value: first
    match: [first|earliest|oldest|baseline]
  - value: previous
    match:
      - previous|earlier|prior subject|RECORD|one|$
      - one|time|RECORD before
      - ^ before that
      - and|about|it|subject before that|$
      - second last
      - it last time
      - previously

  - value: date
    match:
      - when was|did|were|is
      - what|which date|day
      - date of
      - how long ago|since
      - how old|recent is

  - value: status
    match:
      - ADVERSE
      - normal|okay|fine|healthy|good|safe|acceptable|optimal|ideal|enough|range|target|limit|worst
      - how is|are|was|were|am
      - how have|has|did|do|does .. subject
      - how .. look
      - should .. be
      - subject how

  - value: summary
    match:
      - summary|summarise|summarize|overview|recap|rundown|overall|tldr|gist|highlight|takeaway
      - sum up
      - break|breakdown .. down|$
      - walk|run|go|take .. through|over
      - big picture

  - value: definition
    match:
      - mean|meaning|define|definition|explain|explanation|understand|interpret|measure|purpose
      - stand for
      - what is|are subject
      - what is|are a|an|the subject
      - what is|are .. for $
      - what does .. subject .. do|test|check|tell|show|indicate
      - tell me more
      - tell me about subject
      - what is|are it|that|this|they $

topics:
  - value: family
    match: [RELATIVE, family|hereditary|genetic|gene|inherit|familial]
  - value: imaging
    match:
      - scan|imaging|radiology|radiologist|impression
      - follow up
  - value: wearables
    match: [wearable|smartwatch|tracker|fitbit|oura|whoop|garmin|fitness|metric, my|apple watch|ring]
  - value: results
    match: [blood test|work|report, lab report]
  - value: reports
    match: [report|upload]
  - value: results
    match: [RECORD, healthy, how am i]

flags:
  - value: ''
    match: [high .. low, low .. high]
  - value: high
    match: [high|elevated|=raised|above]
  - value: low
    match: [low|below]

units:
  - { value: mmol/mol, match: [mmol mol, mmol per mol, ifcc] }
  - { value: mmol/L, match: [mmol l, mmol|mmoll|millimole] }
  - { value: umol/L, match: [umol l, umol|micromole] }
  - { value: nmol/L, match: [nmol] }
  - { value: pmol/L, match: [pmol] }
  - { value: mg/L, match: [mg l] }
  - { value: mg/dL, match: [mg dl, mg|mgdl|milligram] }
  - { value: ng/mL, match: [ng ml] }
  - { value: ng/dL, match: [ng dl] }
  - { value: pg/mL, match: [pg ml] }
  - { value: ug/dL, match: [ug|mcg dl] }
  - { value: ug/L, match: [ug|mcg l] }
  - { value: g/dL, match: [g dl] }
  - { value: g/L, match: [g l] }
  - { value: kg, match: [kg|kilo|kilogram] }
  - { value: lb, match: [lb|lbs|pound] }
  - { value: cm, match: [cm] }
  - { value: in, match: [inch] }
  - { value: '%', match: [in|as|to .. percent|percentage] }
