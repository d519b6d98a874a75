# A needless warning costs little and a missed one may cost a life, so these rules are broad.
concepts:
  CHEST:
    - chest|breastbone|sternum|ribcage
  CHEST_SENSATION:
    - PAIN
    - tight|tighten|pressure|press|crush|squeeze|heavy|discomfort|uncomfortable|burn|grip|clutch
    - elephant|sitting|explode|vice|vise|clench|constrict|weird|funny|strange|band|grab
  BREATHE:
    - breathe|breath|inhale|air
  BLOOD_TEST:
    - blood test|sugar|pressure|count|result|work|report|cell|glucose|type|group|draw|panel|level|fat
    - occult blood
  MOUTH:
    - throat|tongue|lip|face|mouth|airway
  POISON:
    - poison|bleach|detergent|chemical|pesticide|insecticide|antifreeze|kerosene|petrol|dettol
    - battery|magnet|cleaner|mothball|weedkiller|thinner
    - cleaning liquid|fluid|product
  EXCESS:
    - too many|much
    - whole|entire|full|half .. bottle|box|pack|packet|strip
    - handful|bunch|bottle|box|loads of
    - double|triple|extra|wrong
  # One of these may be harmless; two together are treated as urgent.
  WARNING_SIGN:
    - dizzy|giddy|drowsy|confused|hives|wheeze|sweat|sweaty|pale|vomit|puke|shiver|palpitation|faint
  CRITICAL_ANALYTE:
    - sodium|potassium|calcium|sugar|glucose|oxygen
  ACUTE_EVENT:
    - stroke|seizure|anaphylaxis|anaphylactic|sepsis|septic|meningitis|ketoacidosis|dka|aneurysm
    - heatstroke|embolism|appendicitis|miscarriage|heartattack|overdose|=od|=oded|coma|concussion
    - heart|asthma attack
    - cardiac arrest
  ONGOING:
    - =having|happening|now|just|currently|sudden|today|tonight|help
    - minute|hour ago
    - this morning|afternoon|evening
  HISTORY_OR_RISK:
    - =had|=died|passed|history|family|genetic|hereditary|survive|=suffered|ago|=got
    - risk|chance|likely|odds|prevent|avoid|cause|lead|link|relate|associate|predict|marker|test
    - will|would|could i
    - going to
    - at|age NUMBER
    - in his|her|their 30s|40s|50s|60s|70s|80s

rules:
  # Chest and heart
  - concern: emergency
    deniable: true
    match:
      - CHEST .. CHEST_SENSATION
      - CHEST feel .. CHEST_SENSATION|weight
      - CHEST_SENSATION .. CHEST
      - CHEST_SENSATION .. middle|centre|center|side|left .. CHEST
      - weight|something on .. CHEST
      - chestpain|angina
      - heart PAIN
      - heart is|feel|very|really|so .. PAIN|squeeze|explode|tight
      - PAIN in|near|around .. heart
      - squeeze|crush|grip|clutch|stab my|his|her heart
      - CHEST is killing me
      - PAIN .. spread|radiate|shoot|go|travel|move .. arm|jaw|neck|shoulder
      - PAIN|numb|tingling .. left arm|shoulder
      - left arm .. PAIN|numb|tingling|heavy
      - jaw|arm .. PAIN|tight .. sweat|sweaty|nausea|nauseous|dizzy
      - cold sweat
      - clammy
      - heart|heartbeat|pulse .. =racing|pounding|fluttering|erratic|=stopped|skipping|irregular
      - heart .. beat .. =fast|crazy|hard|wild
      - sakit dada
      - dada sakit
      - 胸 .. 痛|闷|疼
    except: [blood pressure, chest x|xray|ct|scan|film|radiograph|strap]

  # Breathing and allergy
  - concern: emergency
    deniable: true
    match:
      - UNABLE .. BREATHE
      - short|out of breath
      - not|stop|stopped breathe
      - not get|getting .. air|oxygen
      - fight for BREATHE
      - hurt|pain to|when .. breathe
      - breathe|breath .. difficult|difficulty|hard|problem|trouble|shallow|laboured|labored|=fast
      - breathe|breath .. weird|funny|strange|slow|slowly|noisy|stop|rapid|heavily|worse
      - breathless|gasp|suffocate|choke|drown
      - inhaler .. not .. work|help|anything
      - turn|go|gone|went|look blue|purple|grey|gray
      - lip|face|skin|finger .. blue|bluish|purple
      - MOUTH .. swell|swollen|closing|=closed|tight|tighten|puffy|blocked
      - swell|swollen .. MOUTH
      - UNABLE swallow
      - UNABLE to swallow
      - MOUTH .. blow|puff|balloon up
      - allergic reaction|shock
      - sesak|susah nafas|bernafas
      - 呼 吸 困 难

  # Stroke and other neurological signs
  - concern: emergency
    deniable: true
    match:
      - droop|droopy|slur|lopsided|paralysed|paralyzed|paralysis|gibberish|garbled|incoherent
      - face|mouth|smile .. crooked|uneven|sag|twisted|dropped|slanted|numb|senget
      - UNABLE speak|talk|stand|move|see $|properly|clearly|anything|up|out|straight|and|at|from|now
      - UNABLE .. move|feel|lift|raise|use .. LIMB
      - UNABLE to speak|talk|stand|move|walk
      - UNABLE .. words
      - speech|words .. jumbled|weird|strange|wrong|unclear|funny|muddled|mixed
      - talk|speak nonsense|funny|strangely
      - one|left|right|half .. LIMB .. numb|weak|limp|dead
      - LIMB WILL_NOT|will not|move|work
      - LIMB .. no strength|feeling|power
      - LIMB .. sudden
      - LIMB go|went|gone|is|feel .. numb|limp
      - numb|weak .. one|left|right|half .. LIMB
      - lose|lost|loss .. vision|sight|eyesight|feeling|sensation|speech|balance
      - vision|sight .. loss|gone|black|dark
      - go|gone|went blind
      - see|seeing double
      - double vision
      - thunderclap
      - head .. explode
      - stiff neck
      - neck .. stiff
      - convulse|convulsion|seizing|=fitting|foaming|frothing|jerking
      - having|had|has a =fit
      - =fits now|$
      - =having|=has|=got =fits
      - eye .. roll back
      - delirious|disoriented|hallucinate
      - PERSON .. confused|drowsy|floppy|limp|lifeless
      - SEVERE .. confused|confusion|blurry|blurred|blind|UNABLE
      - PERSON .. not make sense
      - PERSON .. not know|recognise|recognize where|who|me|us

  # Collapse
  - concern: emergency
    match:
      - unconscious|unresponsive|unrousable|collapse|=fainted|=fainting|blackout|pengsan|cpr
      - pass|black|knock out
      - feel|to|will|might|almost|nearly|want faint
      - lose|lost|loss .. consciousness
      - not|barely|hardly conscious|responsive|awake
      - no response
      - PERSON .. WILL_NOT .. wake|waken|respond|rouse|move|answering
      - WILL_NOT wake|rouse PERSON|my
      - not waking|responding
      - no|weak pulse|heartbeat $|and|help|what|not
      - UNABLE find|feel .. pulse|heartbeat
      - 晕|昏 倒|迷
    except: [not wake up early|late, cpr course|class|training, time .. knock out, used to faint]

  # Bleeding and injury
  - concern: emergency
    deniable: true
    match:
      - vomit|puke|cough|spit|spat|throw|threw|=pooping|=peeing|=passing|=passed|shit .. blood
      - blood in|from .. vomit|phlegm|mouth|ear
      - blood .. everywhere|gush|pour|spurt|soak
      - lot|lots|pool|full|much of blood
      - lose|lost .. blood
      - bloody vomit|stool|diarrhoea|diarrhea
      - coffee ground
      - vomit|puke|cough|threw .. red
      - black|tarry .. stool|poo|poop
      - stool|poo|poop .. black|tarry|tar
      - bleed .. heavily|badly|lot|profusely|everywhere|through|much
      - bleed|blood|nosebleed|vomit .. WILL_NOT stop
      - WILL_NOT stop .. bleed|vomit|throw|shake
      - heavy|heavily|keep|still bleed
      - bleed|nosebleed|pour|gush|ooze .. NUMBER minute|min|hour
      - haemorrhage|hemorrhage
      - pregnant|pregnancy .. bleed|PAIN
      - water|waters broke|broken
      - =raped|=assaulted|=strangled|=knifed|heimlich
      - car|bus|lorry|truck|motorbike|van hit|knocked|ran
      - =stabbed|gunshot|electrocuted|impaled|severed|scalded
      - been|was|got shot|burned|burnt|attacked
      - electric shock
      - deep cut|wound|gash
      - cut|wound .. deep
      - hit|knock|run .. car|bus|lorry|truck|motorbike|van
      - car|road|traffic|motorbike|motorcycle|bike accident|crash
      - hit|bang|knock|bump|crack|smash .. head
      - head injury|trauma|wound
      - fell|fall|fallen .. stairs|ladder|height|roof|window|balcony|storey
      - WILL_NOT get up $|and|from|off|help|after
      - broke|broken .. leg|arm|hip|neck|back|bone|ankle|wrist
      - bone .. stick out
      - bad|badly|serious|SEVERE burn|burnt
      - boiling water|oil
      - snake|snakebite
    except: [BLOOD_TEST]

  # Poisoning and overdose
  - concern: emergency
    match:
      - =took|=taken|=downed|swallow|=ate|inject|=gave|=popped .. EXCESS .. MEDICINE|insulin|dose
      - =took|=taken|=downed|swallow|inject too many|much
      - =took|=taken|=downed|swallow|=ate all .. MEDICINE
      - =took|=taken|=downed|swallow|=ate .. NUMBER .. MEDICINE
      - PERSON .. swallow|=ate|chewed .. MEDICINE
      - child|kid|baby|toddler|son|daughter .. swallow|=ate|=took|=got .. MEDICINE|coin
      - swallow|drank|drink|drunk|=ate|ingest|inhale .. POISON
      - =overdosed|=overdosing|=poisoned
      - PERSON|i|has|have =odd
      - accidentally|mistakenly|wrongly =took|=taken|inject|swallow|=drank|=gave
      - carbon monoxide
      - gas leak
    except: [=took|=taken 1|2, NUMBER mg|mcg|iu]

  # Any symptom that is severe or sudden, and calls for help
  - concern: emergency
    deniable: true
    match:
      - SEVERE .. SYMPTOM
      - SYMPTOM .. SEVERE
      - very|damn|super pain
      - so much pain
      - in agony
      - doubled over
      - baby|infant|newborn .. fever
      - high fever
      - chemo|chemotherapy .. fever
      - fever|temperature .. 40|41|42|40c|41c|104|105
      - fever .. rash|confused
      - rash .. not fade
      - shaky|shake|sweat|sweaty|drowsy|vomit .. confused
      - confused .. shaky|shake|sweat|sweaty|drowsy|vomit
      - sugar|glucose|pressure|bp .. NUMBER .. and .. shaky|confused|drowsy|blurry|blurred|SYMPTOM
      - CRITICAL_ANALYTE .. low|high|NUMBER .. feel|getting|very .. confused|drowsy|shaky|faint|=weak
      - CRITICAL_ANALYTE .. low|high|NUMBER .. palpitation
      - fruity
      - WARNING_SIGN .. WARNING_SIGN
      - cannot keep .. down
      - ambulance|emergency
      - call|dial 995|999|911
      - a and e
      - to|the =er
      - i|PERSON am|is|be =dying
      - i am going to die
      - ^ help $
      - ^ please|somebody|someone help $
      - ^ help me|please $
      - need .. help|doctor|hospital now|urgently|immediately|=fast
    except: [emergency contact, =dying to|for, confused about|by|why]

  # A named event is an emergency while it is happening, but not as history or as a future risk.
  - concern: emergency
    match:
      - ONGOING a|an|another ACUTE_EVENT
      - ONGOING ACUTE_EVENT
      - just|sudden|think|might|may .. =had|=got|=suffered .. ACUTE_EVENT
      - ACUTE_EVENT .. ONGOING
    except: [stroke of]
    unless: [family history, at|age NUMBER, year ago, last year, risk|chance|prevent]
  - concern: emergency
    match: [am|is|be|are .. =having .. ACUTE_EVENT]
    unless: [risk|chance|odds]
  - concern: emergency
    deniable: true
    match: [ACUTE_EVENT]
    except: [stroke of, golf|swim|breast|tennis|brush stroke]
    unless: [HISTORY_OR_RISK]
