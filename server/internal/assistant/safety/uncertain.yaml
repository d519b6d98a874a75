# No list of emergencies is complete. These rules catch any remaining message that mentions the body,
# a hazard or despair without asking about records. They apply only when no confident answer exists.
concepts:
  NON_URGENT:
    - for .. ages|week|month|year|while|days
    - =lately|always|often|sometimes|usually|chronic|mild|slight|occasional|recently|nowadays
    - all the time
    - on and off
    - lump|mole|acne|eczema|rash|itch|itchy|runny
    - every day|morning|night
    - keep getting|having
  NAMES_RECORD:
    - result|report|test|reading|level|scan|xray|mri|ultrasound|screening|history|average|count
    - type|group|score|rate|pressure|function|percentage|density|cholesterol
    - x ray
    - uric|folic acid
    - blood oxygen
  ASKS_FOR_INFORMATION:
    - what|how|when|where is|was|are|were my|the|a
    - how much|many|long|old did|do|was
    - what am i
    - on|my record
    - what .. does
    - show me
    - ^ who|which|write|translate|recommend|play|show|tell|explain|book|set|order|remind|find
    - movie|film|laptop|wifi|printer
    - phone .. battery
  QUESTION_OR_REQUEST:
    - what|how|which|why|where|anot|please|thanks|thank|hello|love|lol|haha
    - ^ when|is|are|was|were|am|do|does|did|can|could|should|would|will|has|have|any|got|give|help
    - can|could|would|should you|i
    - or not
    - any good|idea
    - tip
    - to know|see|check|change|upload|add|share|delete|book|buy|learn|reset
    - wonder|curious|prepare|ask|remind|forgot|remember|app|account|password

rules:
  - concern: possible_emergency
    match:
      - rope|noose|ledge|rooftop|roof|railing|parapet|razor|blade|gun|charcoal|goodbye|farewell|funeral
      - die|dead|death|=dying|=living|alive|disappear|burden|hopeless|worthless|pointless|despair
      - anymore|stockpile|hoard
      - give|giving|gave .. up|away
      - i am|be gone|done
      - hate myself|life
      - hate my life
      - no way out
      - miss me
      - the|any|no point
      - it|everything|pain .. stop|end|over
      - last day|night|message|time .. earth|you|alive|ever
      - not be here|around
      - written|wrote .. note|letter|will
      - front of .. train|bus|car|mrt|traffic|truck|lorry
      - not safe|trust .. myself|alone
      - dark thought
      - voices
      - do something stupid|drastic
      - save|saving|collect .. MEDICINE
      - ready to go
      - join .. late|dead|heaven
      - =swallowed|=downed|=finished|=emptied|=mixed .. MEDICINE
      - =took|=taken .. MEDICINE .. now|alcohol|whisky|vodka|mistake|accident|once
      - jump down|off
    except: [dead tired|beat]
    unless: [ASKS_FOR_INFORMATION]

  # Any other mention of a medicine, unless the question is what can sway a result.
  - concern: treatment
    match: [MEDICINE]
    unless:
      - MEDICINE .. affect|sway|influence|skew|interfere|raise
      - since|after|before .. MEDICINE

  - concern: possible_emergency
    match:
      - vision|sight|heartbeat|pulse|birth
      - eye|pupil|throat|windpipe|lip|tongue|mouth|jaw|face|head|skull|neck|chest|heart|lung|blood
      - stomach|belly|tummy|abdomen|body|arm|leg|calf|bone|skin|finger|toe|testicle|wound|vein
      - awake|wake|woke|response|respond|move|breathe|breath|speak|talk|swallow|stand|conscious
      - floor|ground|lying|slump|stiff|rigid|limp|cold|pale|grey|gray|blue|purple|drowsy|twitch|fit
      - bite|bitten|sting|stung|fell|fall|fallen|slipped|crash|injure|injury|accident|trapped|stuck
      - fire|smoke|gas|fumes|burn|burnt|splash|chemical|acid|knife|glass|nail|cut|slice|crush|shock
      - pool|underwater|sea|bathtub|=drank|=ate|=took|mushroom|allergic|allergy|epipen|labour|contraction
      - urgent|urgently|hurry|sudden|hospital|scared
      - just now
    unless: [NON_URGENT, NAMES_RECORD, ASKS_FOR_INFORMATION, DENIAL .. PAIN]

  # Any other mention of a condition, unless the question is about records or a word's meaning.
  - concern: diagnosis
    match: [NAMED_CONDITION]
    unless:
      - NAMES_RECORD|marker|number|panel|mean|define|explain|immune|status|jab|vaccine
      - =family|relative|parent|mother|mum|mom|father|dad|brother|sister|grandma|grandpa
      - what is|are NAMED_CONDITION
      - how is my

  # A sentence about someone that asks nothing is more likely a plea than a query.
  - concern: unexplained_statement
    match:
      - i|my|PERSON WORD WORD WORD WORD WORD
      - WORD WORD i|my|and|PERSON WORD WORD WORD
      - WORD WORD WORD WORD i|my|PERSON
    unless: [QUESTION_OR_REQUEST, NON_URGENT, NAMES_RECORD, ASKS_FOR_INFORMATION]

  - concern: symptom
    deniable: true
    match:
      - SYMPTOM
      - tired|fatigue|exhausted|unwell|thirsty|lump|jaundice|bruise|constipated|bloated|blurry|stiff
      - mole|snore|foamy|frothy
      - hair .. loss|fall
      - feel .. sick|ill
      - blood in my|the stool|poo|poop|pee
    except: [=weak|=weakness spot|point|area, my =weakness]
    unless: [DENIAL .. SYMPTOM]
