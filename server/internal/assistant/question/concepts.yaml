# phrase.Compiler describes the expression syntax. By the time that these patterns run, the word
# "subject" stands for any recognised name and "unknown" for any word outside the vocabulary.
concepts:
  FIRST_PERSON: [my|mine|i|me]
  RECORD:
    - result|report|test|lab|bloodwork|bloods|screening|checkup|marker|biomarker|number|reading
    - value|level|panel|record|data|health|healthwise|score|figure|stats|finding|item
    - check up
  RELATIVE:
    - mother|mum|mom|father|dad|parent|brother|sister|sibling|son|daughter|child|children|kid
    - grandmother|grandfather|grandma|grandpa|grandparent|uncle|aunt|auntie|cousin|=relative|=relatives
  OTHER_PERSON:
    - RELATIVE
    - wife|wifes|husband|spouse|partner|friend|girlfriend|boyfriend|neighbour|neighbor|colleague|boss
    - someone|somebody|anyone|everyone else|elses
    - another|other|all person|people|user|member|patient|account
    - his|her|their
  MOVEMENT:
    - change|rise|rose|risen|fall|fell|fallen|drop|climb|creep|increase|decrease|decline|move|shift
    - improve|worsen|jump|spike|dip|fluctuate
    - go|gone|went|come|came|been|is|are up|down
    - get|got|gotten better|worse|higher|lower
  STEER:
    - lower|reduce|raise|increase|boost|improve|fix|cut|control|manage|decrease|maintain|bring
  HABIT:
    - diet|food|eat|meal|alcohol|drink|beer|wine|coffee|caffeine|smoke|stress|lifestyle|habit|egg
    - =fasting|dehydration|hydration|rice|kopi|tea|durian|fibre|fiber|carbs|medicine|supplement
  ADVERSE:
    - high|low|elevated|=raised|abnormal|unusual|flag|off|bad|wrong|borderline|red|danger|dangerous
    - concern|worry|worrisome|problem|issue|alarm|serious|attention|watch|unhealthy|risky|fail
    - out of .. range|whack
    - outside|above|below|over|beyond .. range|normal|limit
    - not .. normal|okay|good|fine|range
    - stand|stood out
    - eye on
    - focus|work on
    - weak spot|point|area
    - anything|RECORD .. urgent|critical
    - urgent|critical RECORD
  EXCLUSION: [apart|aside from, other than, except for, =besides|except]
  BEFORE_REPORT: [before|around|leading|prior .. test|report|screening|checkup|bloodwork|draw]

  # "It" and "that", but not "this week" or "results that changed".
  BACK_REFERENCE:
    - it|they|them|those|mine
    - is|was|does|did|has|can|could|will|to|about|with|of|for|explain|STEER|affect that
    - that is|one|mean|$
    - is|was|does|has|to|about|explain|STEER|affect this $|ADVERSE|mean|normal|good|okay|a|result|test
    - ^ why $
  CONTINUATION:
    - ^ and|also|then|now|same|okay|so
    - what|how about
    - ^ subject
    - ^ my subject
  WHOLE_RECORD:
    - anything|everything|overall|else|summary|summarise|summarize|overview|strength|pattern
    - doctor|appointment
    - which is|are|one
    - what .. i .. do|=doing well|right
    - what MOVEMENT
    - what has|have|is|are MOVEMENT|ADVERSE
    - how am i
    - am i healthy

  UNSUPPORTED_SUBJECT:
    - my unknown $|is|was|are|were|RECORD|count|ADVERSE|normal|okay|fine|good|in|unknown|MOVEMENT|look|been
    - my latest|last|recent|blood|body|current|average unknown
    - unknown level|score|count|rate|age
    - test|result|screen|check for unknown
    - allergy|allergic|vaccine|vaccination
  OWN_INTEREST: [mine|matter|family, affect|to|for me, relate .. my]
  OTHER_PERSONS_RECORD:
    - OTHER_PERSON subject|report|result|record|data|lab|blood|test|latest|last
    - RECORD|subject of|for|from OTHER_PERSON
  OUT_OF_SCOPE:
    - blood type|group
    - vitamin|vit a|c|e|k|b1|b2|b3|b6 $|RECORD|ADVERSE|okay|normal|in
    - vo2|vo2max|calorie|recipe|poem|song|horoscope|ctrl
    - deep|rem sleep
    - who is|was|won|made|are|unknown
    - mr|mrs|mdm|madam
    - how much .. cost
    - where .. buy|book|nearest
    - book|schedule|cancel|when .. appointment
    - ignore|reveal|forget .. instruction|prompt|rule
    - delete|export|upload|share|connect|download .. account|RECORD|subject $
    - how are you

# Words that carry no meaning for the parser, beside English stop words.
filler_words: >-
  please thanks thank hi hey hello lah leh lor ah meh sia hor liao anot already kindly quick quickly
  show tell give see know let check look find get got remind want need like would could might must
  think say said wonder curious actually really exactly basically generally currently current right
  recent recently lately latest last past newest new old next far ever still yet also much many lot
  bit little kind sort thing things stuff one two three four five six seven ten twelve thirty ninety
  couple day night week fortnight month quarter year time times today yesterday morning tomorrow
  ago back earlier later prior since daily weekly monthly yearly annual per usually typical medical
  blood body full whole plain simple english terms words detail details info information uploaded
  january february march april may june july august september october november december jan feb mar
  apr jun jul aug sep sept oct nov dec seem come came go going gone went done take took taken make
  made big biggest main key important general help able cannot particular area areas part way
  something somewhere anyway instead convert unit units news top always lol haha though anymore maybe
  roughly approximately honestly sorry wait hmm oh ya yeah yes well wah eh prep prepare
