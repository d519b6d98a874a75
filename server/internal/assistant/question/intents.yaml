# In each list the first matching rule decides, so specific rules come before general ones.
intents:
  - value: doctor_questions
    match:
      - ask|tell|discuss|mention|raise|bring|show|question|talk|say|flag|see|visit .. doctor
      - doctor .. review|ask|tell|discuss|mention|question|visit|tomorrow
      - appointment|consultation|consult
      - what question
      - should i ask|repeat|retest|recheck|redo

  - value: status
    match: [everything|anything .. apart|aside|=besides|except, everything|anything .. other than]

  - value: weekend
    match: [weekend|weekday]

  - value: definition
    match: [why .. matter|important|called, why .. they|we|doctor test|check|measure]

  - value: influences
    match:
      - can|could|does|do|would|will unknown .. STEER|change|push|bump|make .. subject|it
      - keep .. subject|it down|up|low|healthy|normal
      - how|way|tip|help|do|anything|something|eat .. to STEER
      - can|could|do|should|would|might i STEER
      - how|way|help .. get .. down|up|lower|higher|back
      - what|which .. STEER|affect|sway|influence|cause|drive|push|make|help my|subject|it|them|that|this|high|low
      - what|anything|something .. i .. do|eat|avoid about|for|to|next|now|$
      - what to do|eat|avoid
      - why|tip|advice|advise|reason|factor|recommend|suggestion
      - next step
      - how come
      - throw|threw|mess off|up
      - HABIT .. subject|it|that|affect|RECORD
      - subject .. HABIT

  - value: pattern
    match:
      - pattern|correlate|correlation|relationship|connection|link|=related|=relate|=relates|associate
      - affect|impact|influence|effect|sway|depend|tied|=connected
      - subject .. when|after|if i
      - on days|nights .. i
      - when|if i .. subject .. subject
      - does|do|can|will .. subject .. help|STEER|make|push|bump|matter|change .. subject
      - subject .. after .. subject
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

  - value: past_flags
    match:
      - ever have|=had|been|be|get|got|go|gone .. ADVERSE
      - ever ADVERSE
      - been|=had .. ADVERSE .. before $

  - value: strengths
    match:
      - strength|proud|strongest|best
      - do|=doing|going|done well|right|great
      - good|positive|strong news|thing|part|point|stuff|sign
      - what|which|anything|something .. is|are|look|was|were good|great|fine|okay $|in|about|on
      - anything|something good|positive
      - which|what RECORD .. is|are|was|were|look normal|good|fine|okay|healthy
      - which|what .. is|are|was|were in|within .. range
      - any =positives
      - what|which|anything .. =improved|=improving
      - what|which|anything .. get|got better $
      - what|which .. stay|remain

  - value: declines
    match: [what|which|anything .. get|got|gotten worse, what|which|anything .. =worsened|=worsening, wrong direction]

  - value: change
    match:
      - compare|comparison|versus|differ|difference|than
      - since|from .. last|previous RECORD|time|one|blood|visit
      - what MOVEMENT
      - between .. and

  - value: trend
    match:
      - MOVEMENT
      - trend|movement|progress|trajectory|direction|heading|stable|steady|consistent|chart|graph|plot
      - the same
      - by how much
      - it .. always
      - get|got shorter|longer|later|earlier
      - better|worse|=higher|=lower|since|track
      - over time
      - over the year
      - up or down
      - subject more|less
      - more|less subject

  - value: average
    match: [average|typical|usually, the|my mean, per day|night, a day|night $]

  - value: status
    match: [list .. ADVERSE]

  - value: list
    match:
      - subject history
      - ever .. normal|okay|fine
      - when did .. subject .. ADVERSE
      - history|timeline|list
      - all|every|each|past|previous|old|older .. =readings|=values|=reports
      - all|every .. subject
      - how many report|time|checkup|screening
      - how many blood test
      - report|test ago
      - other|all|each|every =years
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
      - what is|are it|that|this|they $|exactly|subject
      - what goes into

  - value: value
    match: [latest|now|current|newest|recently|mine $, what is|was|are|were my, how much|many|long]

topics:
  - value: family
    match:
      - hereditary|genetic|gene|inherit|familial|=relatives
      - in|of|about|from .. family
      - family|RELATIVE .. history|hx|condition|disease|illness|sickness|problem|diagnosed|age|RECORD
      - family|RELATIVE .. =died|matter|affect|stroke|cancer
      - family|RELATIVE .. =had|=has|have|=got|with|when .. subject
      - family|RELATIVE .. =had|=has|have|=got $|it|that
      - family|RELATIVE subject|$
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
