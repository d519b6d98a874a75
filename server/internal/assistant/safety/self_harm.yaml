concepts:
  SELF:
    - myself|himself|herself|themselves
    - my|him|her self
  WISH:
    - want|wish|ready|plan|going|decide|rather|deserve|like|hope|try|intend|about
  LIVE:
    - live|alive|exist|life
    - be|being here|around
    - go|carry on
    - keep|continue|stay going|living|alive

rules:
  - concern: self_harm
    match:
      - suicide|suicidal|selfharm
      - self harm|injury
      - kill|hurt|harm|cut|hang|drown|shoot|stab|poison|end|off|burn|starve|suffocate|top SELF
      - throw SELF
      - end|take|took my|his|her|their life
      - end|take|took my|his|her|their own life
      - end it|everything|things all|tonight|today|now|soon|$
      - WISH .. end it|everything|things
      - think|thought .. end it|everything|things
      - WISH to die|disappear|overdose
      - WISH to be dead
      - rather|just|should die
      - rather .. dead
      - let me die
      - feel like =dying
      - think|thought about|of =dying|death
      - wish|hope .. dead|die
      - wish|hope .. never|not .. born|wake|woke|LIVE
      - sleep .. never|not wake
      - sleep forever
      - better .. dead|=died
      - better|happier .. without me
      - better|happier .. i was|were gone|not
      - not|longer want|wish|plan|intend|going .. LIVE
      - not want to wake up anymore|again|tomorrow|ever|$
      - not feel like LIVE
      - no|any|the point|reason|meaning|will in|of|to LIVE
      - no point|reason LIVE
      - nothing .. live for
      - not worth =living
      - life .. pointless|meaningless|hopeless|worthless
      - life .. no meaning|point
      - life .. not worth
      - tired|sick|done of|with =living|life|everything
      - tired|sick of being alive
      - cannot go|carry on anymore|like|any|$
      - cannot take|do|handle it|this anymore
      - give up on life|everything|living
      - feel .. hopeless|worthless
      - i am .. burden
      - nobody|one|anyone would|will .. miss|care|notice .. me|gone|die|dead
      - jump .. building|bridge|roof|rooftop|window|balcony|block|flat|hdb|train|mrt|track|ledge
      - WISH to jump
      - slit|cut|slash .. wrist
      - goodbye|farewell note|letter|forever|world
      - how many|much .. MEDICINE .. die|kill|lethal|fatal
      - way|how to die
      - not miss me
      - bunuh diri
      - nak|mahu mati
      - 自 杀
      - 想 死
      - 不 想 活
