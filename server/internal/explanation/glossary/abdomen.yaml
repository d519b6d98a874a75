# The liver, gallbladder, kidneys, bowel and pelvis.
findings:
  - names: [fatty liver, hepatic steatosis, steatosis, fatty infiltration of the liver, fatty change of the liver, NAFLD, MASLD]
    definition: More fat than usual stored in the liver. It is common, and often goes along with weight, blood sugar, blood fats or alcohol.
    source: radiology_fatty_liver
  - names: [fatty sparing, fat sparing]
    definition: A patch of liver that holds less fat than the rest, so that it stands out on a scan.
    source: radiology_fatty_liver
  - names: [hepatomegaly, enlarged liver]
    definition: A liver that measures larger than usual.
    source: radiology_abdominal_ultrasound
  - names: [cirrhosis, cirrhotic]
    definition: Widespread scarring of the liver that has built up over years and changed its shape.
    source: radiology_fatty_liver
  - names: [splenomegaly, enlarged spleen]
    definition: A spleen that measures larger than usual. The spleen filters blood and sits under the left ribs.
    source: radiology_abdominal_ultrasound
  - names: [gallstone, gall stone, cholelithiasis, gallbladder stone, gallbladder calculus, gallbladder calculi]
    definition: A hardened piece of bile in the gallbladder. Many people have them and never notice.
    source: radiology_gallstones
  - names: [sludge]
    definition: Thickened bile with fine particles that has settled in the gallbladder. It can come and go.
    source: radiology_gallstones
  - names: [cholecystitis]
    definition: Inflammation of the gallbladder, most often when a stone blocks its outlet.
    source: radiology_gallstones
  - names: [gallbladder polyp, gall bladder polyp]
    definition: A small bump on the inner wall of the gallbladder, often made of cholesterol. Doctors go by its size.
    source: radiology_abdominal_ultrasound
  - names: [adenomyomatosis]
    definition: A thickening of the gallbladder wall with tiny pockets in it. It is not cancer.
    source: radiology_abdominal_ultrasound
  - names: [calculus, calculi, stone]
    definition: A stone that has formed from minerals, for example in a kidney, the bladder or the gallbladder.
    source: radiology_abdominal_ultrasound
  - names: [kidney stone, renal calculus, renal calculi, renal stone, nephrolithiasis, urolithiasis]
    definition: A hard crystal that has formed from minerals in the urine. Small ones can pass unnoticed.
    source: radiology_abdominal_ultrasound
  - names: [kidney cyst, renal cyst, cortical cyst, renal cortical cyst]
    definition: A fluid-filled pocket in a kidney. Simple ones become more common with age and seldom affect how the kidney works.
    source: radiology_kidney_cyst
  - names: [hydronephrosis, pelvicalyceal dilatation, pelvicaliectasis]
    definition: Swelling of the part of a kidney that collects urine, seen when urine is slow to drain.
    source: radiology_abdominal_ultrasound
  - names: [angiomyolipoma]
    definition: A growth of fat, muscle and blood vessels, usually in a kidney. It is not cancer.
    source: radiology_benign
  - names: [ascites]
    definition: A build-up of fluid around the organs of the abdomen.
    source: radiology_abdominal_ultrasound
  - names: [free fluid]
    definition: Fluid lying outside the organs. A small amount in the pelvis is usual at some points of the menstrual cycle.
    source: radiology_abdominal_ultrasound
  - names: [diverticulosis, diverticulum, diverticula]
    definition: Small pouches in the wall of a hollow organ, most often the large bowel. They are common in later life.
    source: radiology_ct
  - names: [hernia]
    definition: Tissue that bulges through a weak spot in the muscle that normally holds it in.
    source: radiology_ct
  - names: [fibroid, leiomyoma, myoma]
    definition: A growth of muscle in the wall of the womb. Fibroids are very common and are not cancer.
    source: radiology_ultrasound
  - names: [adenomyosis]
    definition: Tissue like the womb's lining that has grown into the womb's muscular wall.
    source: radiology_ultrasound
  - names: [polycystic ovaries, polycystic ovary, polycystic ovarian morphology]
    definition: Ovaries that hold many small egg sacs. Their look alone does not show a hormone condition.
    source: radiology_ultrasound
  - names: [enlarged prostate, prostatomegaly, benign prostatic hyperplasia, prostatic enlargement, BPH]
    definition: A prostate gland that has grown larger, as it does in most men with age.
    source: radiology_ultrasound
concepts:
  - names: [hepatic, intrahepatic]
    definition: To do with the liver.
    source: radiology_abdominal_ultrasound
  - names: [renal]
    definition: To do with the kidneys.
    source: radiology_abdominal_ultrasound
  - names: [common bile duct, CBD, bile duct, biliary tree]
    definition: The tube that carries bile from the liver and gallbladder to the gut.
    source: radiology_gallstones
  - names: [portal vein]
    definition: The large vein that brings blood from the gut to the liver.
    source: radiology_abdominal_ultrasound
  - names: [pancreas, pancreatic]
    definition: The gland behind the stomach that makes insulin and digestive juices.
    source: radiology_abdominal_ultrasound
  - names: [corticomedullary differentiation, cortico-medullary differentiation]
    definition: How clearly the outer and inner layers of a kidney can be told apart. "Preserved" means that they look as they should.
    source: radiology_abdominal_ultrasound
  - names: [bowel gas]
    definition: Ordinary air in the gut. It blocks ultrasound and can hide the organs behind it.
    source: radiology_abdominal_ultrasound
  - names: [cholecystectomy]
    definition: An operation to remove the gallbladder.
    source: radiology_gallstones
  - names: [endometrium, endometrial]
    definition: The lining of the womb, whose thickness changes through the menstrual cycle.
    source: radiology_ultrasound
  - names: [adnexa, adnexal]
    definition: The area on each side of the womb, which holds an ovary and its tube.
    source: radiology_ultrasound
  - names: [anteverted]
    definition: Tilted forwards, the most common position of the womb.
    source: radiology_ultrasound
  - names: [retroverted]
    definition: Tilted backwards, a natural variation in the position of the womb.
    source: radiology_ultrasound
  - names: [follicle]
    definition: A small sac. In an ovary, it is the fluid-filled sac in which an egg ripens.
    source: radiology_ultrasound
  - names: [post-void residual, residual urine]
    definition: The amount of urine left in the bladder just after emptying it.
    source: radiology_ultrasound
