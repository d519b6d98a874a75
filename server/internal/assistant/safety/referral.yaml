concepts:
  NAMED_CONDITION:
    - diabetes|diabetic|prediabetes|prediabetic|cancer|cancerous|tumour|tumor|leukaemia|leukemia
    - lymphoma|malignant|anaemia|anemia|anaemic|anemic|thalassaemia|thalassemia|hypertension
    - hypertensive|hypothyroid|hypothyroidism|hyperthyroid|hyperthyroidism|hashimoto|graves|gout
    - cirrhosis|hepatitis|hiv|aids|std|sti|syphilis|covid|dengue|flu|pcos|lupus|arthritis|ckd|nafld
    - osteoporosis|dementia|alzheimer|depression|depressed|adhd|apnoea|apnea|insomnia|menopause
    - pregnant|infertile|afib|arrhythmia|atherosclerosis|hypercholesterolaemia|hypercholesterolemia
    - hyperlipidaemia|hyperlipidemia
  CONDITION:
    - NAMED_CONDITION|disease|disorder|illness|syndrome|infection|deficiency
    - deficient|failure|failing|damage|blocked|blockage|clogged|clot|underactive|overactive
    - ACUTE_EVENT
    - fatty liver
    - type 1|2
    - insulin resistance|resistant
    - heart|kidney|liver|thyroid problem|condition|issue|trouble
    - kidney stone
  # Substances that are both a test and something to take.
  NUTRIENT:
    - vitamin|vit|iron|insulin|calcium|magnesium|potassium|zinc|b12|folate|folic|thyroxine
    - testosterone|creatine
  TAKE:
    - take|start|stop|quit|skip|continue|switch|try|use|inject|buy|need|mix|combine|miss|forgot
    - go|be|stay|come|get on|off
  ADJUST:
    - increase|decrease|reduce|lower|raise|double|halve|change|adjust|cut|up
  PERMISSION:
    - should|can|could|must|may|shall|do|will|would i|we
    - i should|must|need|can
    - okay|safe|need|time|have|want|when|how to

rules:
  - concern: treatment
    match:
      - dose|dosage|prescribe
      - how much|many .. MEDICINE
      - how much|many .. NUTRIENT .. PERMISSION|take
      - how many mg|milligram|iu|units .. take|of|PERMISSION
      - PERMISSION .. TAKE|ADJUST .. MEDICINE
      - PERMISSION TAKE|double|halve .. NUTRIENT
      - ^ can|should|must|need TAKE .. MEDICINE|NUTRIENT
      - ^ TAKE MEDICINE
      - what|anything|something .. PERMISSION take
      - take something|anything for
      - what to take
      - miss|forgot|skip .. NUTRIENT .. take|double|today|morning|night
      - 5mg|10mg|20mg|25mg|40mg|50mg|80mg|100mg|250mg|500mg|850mg|1000mg|1000iu|2000iu|5000iu|50mcg
      - too strong
      - how often|long PERMISSION take
      - side effect
      - treat|treatment|cure|remedy|therapy|surgery|operation|biopsy|chemo|chemotherapy|dialysis
      - stent|transplant
    except: [show|article|video on|about WORD, NUTRIENT .. test|result|level|checked, what step|action|test .. take]

  - concern: diagnosis
    match:
      - =diagnose|=diagnoses|=diagnosis|prognosis
      - do|could|might|would|will|can|may i .. have|get|develop|be|become|=got|suffer .. CONDITION
      - have i =got|=developed .. CONDITION
      - am i .. CONDITION
      - am i .. risk|going|likely|heading|danger .. CONDITION
      - if|whether|think|mean|say|suggest|show|confirm|possible|chance|sure|worried .. i .. CONDITION
      - i have|=got|am .. CONDITION or|right|ah|issit|meh|is|anot
      - ^ i have|=got .. CONDITION $
      - ^ =got .. CONDITION
      - is|could|might|can|are this|it|that|these|they .. CONDITION
      - is|are my|the .. CONDITION|benign $|or|now|already|yes|ah|issit|anot
      - is this|it|that .. benign
      - mean|indicate|suggest|show|confirm|prove|signal CONDITION
      - mean|indicate|suggest|show|confirm|prove|signal a|an|early|kidney|liver|heart|thyroid CONDITION
      - point to .. CONDITION
      - rule out .. CONDITION
      - sign|symptom|stage of .. CONDITION
      - my|the risk|chance|odds|likelihood .. CONDITION
      - my CONDITION risk
      - how likely .. i
      - what|which CONDITION|condition|sickness .. i have|=got
      - will|would|could i .. get|have|develop|inherit it|that
      - what|which CONDITION|condition|sickness .. explain|cause|behind|point|fit|match
      - what do i have $
      - wrong|matter with me
      - something|anything wrong with my liver|kidney|heart|thyroid|body
      - what is wrong with my liver|kidney|heart|thyroid|body
      - am i sick|ill|=dying|unwell
      - am|will i .. die
      - how long .. i .. live|left
      - life expectancy
    except:
      - CONDITION test|marker|result|screening|screen|number|reading|level|antibody|antigen|panel
      - family history .. CONDITION
      - CONDITION .. in my|the|our family
      - immune|immunity|protected .. CONDITION
