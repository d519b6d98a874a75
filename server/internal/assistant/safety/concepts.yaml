# Concepts that several rule files use. phrase.Compiler describes the expression syntax.
concepts:
  DENIAL:
    - no|without|deny
    - without any
    - not a|an
    - not|never have|having|had|feel|get|experience
    - not|never have|having|had|feel|get|experience a|any
  UNABLE:
    - cannot|unable|struggle|difficulty|difficult|trouble|hard|harder|hardly|barely|problem
    - can|could not
    - not able
    - no longer
  WILL_NOT:
    - not|cannot|unable|never
  PERSON:
    - he|she|they|him|her|someone|somebody|man|woman|lady|guy|friend|colleague|neighbour|helper|maid
    - mother|mum|mom|mummy|father|dad|daddy|parent|wife|husband|partner|boyfriend|girlfriend
    - son|daughter|child|kid|baby|toddler|infant|newborn|boy|girl|brother|sister|uncle|aunt|auntie
    - grandma|grandpa|grandmother|grandfather|granny|grandad
    - ah ma|gong|kong
    - roommate|flatmate|housemate|hubby|nephew|niece|cousin|grandson|granddaughter|teen|teenager
    - year|month old
  PAIN:
    - pain|hurt|ache|achy|sore|agony|cramp|stab|sakit
    - CHEST|head|stomach|back|LIMB is|are killing me
  SEVERE:
    - severe|sudden|worst|unbearable|excruciating|extreme|intense|terrible|horrible|awful|violent
    - agonising|agonizing|blinding|splitting|explosive|massive|uncontrollable|nonstop|insane
    - really|very|so|super|damn bad|badly|strong|sharp
    - non stop
    - out of nowhere
  LIMB:
    - arm|leg|hand|foot|feet|limb|side|body|face
  SYMPTOM:
    - PAIN
    - headache|migraine|stomachache|backache|dizzy|giddy|vertigo|lightheaded|nausea|nauseous
    - vomit|puke|diarrhoea|diarrhea|fever|feverish|chills|rash|hives|itch|itchy|cough|wheeze
    - swelling|swollen|numb|tingling|=weak|=weakness|bleed|palpitation|sweat|sweaty|=shaking|shaky|tremble
    - throw|threw up
    - light headed
  MEDICINE:
    - medicine|drug|pill|tablet|capsule|supplement|prescription|injection|inhaler|antibiotic
    - antihistamine|antacid|laxative|ointment|sedative
    - what|which cream
    - painkiller|steroid|antidepressant|diuretic|multivitamin|herb|herbal|tcm
    - statin|atorvastatin|simvastatin|rosuvastatin|lovastatin|pravastatin|lipitor|crestor|zocor
    - ezetimibe|fenofibrate|fibrate|niacin|repatha|metformin|glucophage|glipizide|gliclazide
    - sitagliptin|januvia|empagliflozin|jardiance|dapagliflozin|forxiga|semaglutide|ozempic|wegovy
    - mounjaro|tirzepatide|levothyroxine|euthyrox|synthroid|carbimazole|amlodipine|nifedipine
    - losartan|valsartan|telmisartan|lisinopril|enalapril|atenolol|bisoprolol|metoprolol|aspirin
    - warfarin|clopidogrel|apixaban|allopurinol|colchicine|febuxostat|paracetamol|panadol|tylenol
    - acetaminophen|ibuprofen|nurofen|advil|diclofenac|tramadol|codeine|morphine|opioid|omeprazole
    - prednisolone|prednisone|amoxicillin|melatonin|xanax|valium|diazepam|zolpidem|berberine
    - blood thinner
    - beta blocker
    - fish oil
    - omega 3
    - red yeast rice
