# The forum's boards, in the order shown.
# Threads belong to an id, so change a title freely but keep its id.

- id: general
  title: General discussion
  description: News, events and anything about the community.

- id: roleplay
  title: Roleplay stories
  description: Characters, scenes and in-character news.

- id: factions
  title: Factions and jobs
  description: Recruitment, applications and faction business.

- id: market
  title: Marketplace
  description: Vehicles, property and services, for in-game money.

- id: help
  title: Help and questions
  description: Ask how things work. Bug reports and ideas go through Contact.
# Boards can be closed to groups, and nested. docs/forum.md has every key.
# - { id: pd, title: Police, read: [police], moderators: [police-chiefs] }
# - { id: pd-cases, title: Cases, parent: pd }
# - { id: complaints, title: Complaints, ownThreads: true, moderators: [staff] }
