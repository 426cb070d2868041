services:
  rpgcommunity.bridge.board:
    class: rpgcommunity\bridge\board\board
    arguments: ['@service_container']

  rpgcommunity.bridge.requests:
    class: rpgcommunity\bridge\event\requests
    arguments: ['@request', '@rpgcommunity.bridge.board']
    tags: [{ name: event.listener }]

  rpgcommunity.bridge.changes:
    class: rpgcommunity\bridge\event\changes
    arguments: ['@rpgcommunity.bridge.board']
    tags: [{ name: event.listener }]
