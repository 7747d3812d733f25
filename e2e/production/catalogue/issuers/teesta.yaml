id: teesta
name: Teesta Bank
